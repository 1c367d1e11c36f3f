<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_accent">#A5B4FC</color>
    <color name="app_background">#0B1120</color>
    <color name="app_card">#151E31</color>
    <color name="app_text">#F1F5F9</color>
    <color name="app_text_secondary">#9AA8BF</color>
    <color name="badge_fill">#42300B</color>
    <color name="badge_text">#FCD34D</color>
</resources>
