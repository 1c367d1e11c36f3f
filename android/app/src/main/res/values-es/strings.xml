<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Precio en estante</string>
    <string name="widget_description">El precio en estante de tu último cálculo.</string>
    <string name="widget_empty">Calcula un precio para verlo aquí.</string>
</resources>
