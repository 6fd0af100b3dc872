<resources>
    <color name="accent">#ADD8E6</color>
</resources>
