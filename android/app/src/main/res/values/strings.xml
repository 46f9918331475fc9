<resources>
    <string name="app_name">Pupil Gauge</string>
</resources>
