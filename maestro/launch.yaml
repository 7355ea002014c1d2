appId: app.cuewren
name: A new install opens an empty library
---
- launchApp:
    clearState: true
- assertVisible: No media yet
- assertVisible: Import
