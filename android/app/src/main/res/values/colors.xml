<resources>
    <color name="brand_navy">#10375C</color>
    <color name="brand_orange">#F2A154</color>
    <color name="bootsplash_background">#10375C</color>
    <color name="control_accent">@color/brand_navy</color>
    <color name="window_background">#F7F9FC</color>
</resources>
