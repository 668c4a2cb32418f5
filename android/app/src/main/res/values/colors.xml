<resources>
    <color name="brand">#2563EB</color>
    <color name="brand_deep">#1E40AF</color>
    <color name="accent">#2563EB</color>
    <color name="page">#F8FAFC</color>
</resources>
