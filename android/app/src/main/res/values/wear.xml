<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>hapjang_phone</item>
    </string-array>
</resources>
