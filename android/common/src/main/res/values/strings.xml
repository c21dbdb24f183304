<resources>
    <string name="app_name">Hapjang</string>
</resources>
