<resources>
    <color name="window_background">#12121C</color>
    <color name="accent">#C2C1FF</color>
</resources>
