<!-- From styles/palettes.js -->
<resources>
    <color name="page">#0f1a19</color>
    <color name="accent">#72cdc2</color>
    <bool name="is_light">false</bool>
</resources>
