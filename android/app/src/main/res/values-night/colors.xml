<resources>
    <color name="control_accent">@color/brand_orange</color>
    <color name="window_background">#0F172A</color>
</resources>
