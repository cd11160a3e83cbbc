<resources>
    <color name="background">#0B0E14</color>
    <color name="accent">#4F7EE8</color>
    <color name="ic_launcher_background">#1D43C0</color>
</resources>
