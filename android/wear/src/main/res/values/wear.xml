<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>hapjang_watch</item>
    </string-array>
</resources>
