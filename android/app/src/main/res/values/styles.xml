<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="Theme.Hapjang" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/window_background</item>
        <item name="android:windowBackground">@color/window_background</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <!-- Android 12 and later ignore windowBackground, and show the launcher icon on one colour. -->
    <style name="Theme.Hapjang.Launch">
        <item name="android:statusBarColor">@color/splash_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowLightStatusBar">false</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/splash_background</item>
    </style>
</resources>
