<resources>
    <color name="window_background">#FBF6EE</color>
    <color name="control_accent">#6553D9</color>
    <color name="ic_launcher_background">#FBF6EE</color>
</resources>
