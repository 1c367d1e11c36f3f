<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#4F46E5</color>
    <color name="app_accent">#4F46E5</color>
    <color name="app_background">#F5F7FB</color>
    <color name="app_card">#FFFFFF</color>
    <color name="app_text">#0F172A</color>
    <color name="app_text_secondary">#5B6B82</color>
    <color name="badge_fill">#FEF3C7</color>
    <color name="badge_text">#92400E</color>
</resources>
