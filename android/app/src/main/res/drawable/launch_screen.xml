<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/dawn_sky" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:bottom="120dp"
        android:drawable="@drawable/bead_ring"
        android:gravity="center" />
</layer-list>
