<!-- The bead ring for the status bar and the complication. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M9.4,19.9a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0Z
            M15.55,18.14a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z
            M18.09,14.88a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z
            M18.77,10.81a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z
            M17.43,6.91a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z
            M14.4,4.11a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z
            M10.4,3.1a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z
            M6.4,4.11a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z
            M3.37,6.91a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z
            M2.03,10.81a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z
            M2.71,14.88a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z
            M5.25,18.14a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z" />
</vector>
