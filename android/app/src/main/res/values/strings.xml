<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Shelfward</string>
    <string name="widget_name">Shelf price</string>
    <string name="widget_description">The shelf price of your latest build.</string>
    <string name="widget_empty">Price a product to see it here.</string>
</resources>
