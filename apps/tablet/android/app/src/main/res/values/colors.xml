<resources>
  <color name="brand">#8852E0</color>
  <color name="page">#F6F6F9</color>
  <color name="accent">#6B26D9</color>
</resources>
