<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/dawn_sky" />
    <foreground android:drawable="@drawable/bead_ring" />
    <monochrome android:drawable="@drawable/bead_ring" />
</adaptive-icon>
