<resources>
    <string name="app_name">HymnalReader</string>
</resources>
