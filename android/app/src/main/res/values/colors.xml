<!-- From src/theme/, for the default accent. -->
<resources>
    <color name="accent">#047857</color>
    <color name="background">#F6F8F7</color>
    <color name="launch_background">#10B981</color>
</resources>
