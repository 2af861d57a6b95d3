<resources>
  <string name="app_name">Bookcubby</string>
</resources>
