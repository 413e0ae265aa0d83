<resources>
    <color name="accent">#A8432F</color>
    <color name="icon_background">#2A1712</color>
    <color name="window_background">#F8F3EE</color>
</resources>
