<resources>
    <color name="window_background">#FAF7F2</color>
    <color name="accent">#45458C</color>
    <color name="splash_background">#1D1C45</color>
</resources>
