<resources>
    <color name="primary">#6FD3BC</color>
    <color name="window_background">#101615</color>
</resources>
