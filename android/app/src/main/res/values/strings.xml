<resources xmlns:tools="http://schemas.android.com/tools" tools:locale="es">
    <string name="app_name">Himnario</string>
</resources>
