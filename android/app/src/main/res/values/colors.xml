<resources>
  <color name="primary">#62C268</color>
  <color name="background">#FFFFFF</color>
</resources>
