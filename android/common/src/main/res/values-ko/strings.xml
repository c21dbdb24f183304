<resources>
    <string name="app_name">합장</string>
</resources>
