<resources>
    <color name="bootsplash_background">#0E4A41</color>
    <color name="primary">#0F6355</color>
    <color name="window_background">#FFFFFF</color>
</resources>
