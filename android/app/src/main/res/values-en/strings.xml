<resources>
    <string name="app_name">Hymnal</string>
</resources>
