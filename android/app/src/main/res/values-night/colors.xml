<resources>
    <color name="window_background">#15111F</color>
    <color name="control_accent">#B2A8F2</color>
</resources>
