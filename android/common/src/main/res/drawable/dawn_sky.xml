<!-- The launcher icon's background. The launch screen stretches it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear" android:startX="0" android:startY="0" android:endX="0" android:endY="108">
                <item android:offset="0.14" android:color="#1D1C45" />
                <item android:offset="0.44" android:color="#3D3A7E" />
                <item android:offset="0.61" android:color="#8E6690" />
                <item android:offset="0.72" android:color="#EBA887" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:fillColor="#5A4A86"
        android:pathData="M0,79C8,79 13,77 18,75C22,74.2 26,70 31,70S41,77.5 54,78S70,72 78,72S86,74 90,74.8S100,78 108,78V108H0Z" />
    <path
        android:fillColor="#34316B"
        android:pathData="M0,82C8,82 13,80.5 18,80S26,77.6 32,77.6S42,81 53,81S68,78.4 77,78.4S96,82 108,82V108H0Z" />
    <path
        android:fillColor="#1D1C45"
        android:pathData="M0,86C20,80 38,83.4 54,83.8S84,80 108,86V108H0Z" />
</vector>
