<resources>
  <color name="page">#09090B</color>
  <color name="accent">#B389F5</color>
</resources>
