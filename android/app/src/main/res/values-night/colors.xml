<resources>
    <color name="accent">#60A5FA</color>
    <color name="page">#0A0F1E</color>
</resources>
