<!-- From styles/palettes.js -->
<resources>
    <color name="page">#c8dad3</color>
    <color name="accent">#0f7a72</color>
    <bool name="is_light">true</bool>
</resources>
