<resources>
    <!-- The text cursor, switches and the date and time pickers. -->
    <color name="accent">#0F4DC4</color>
</resources>
