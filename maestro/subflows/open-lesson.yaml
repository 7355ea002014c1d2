# Starts with no stored data and ends in the Player, paused. Needs a backend with the bundled lessons.
appId: app.cuewren
---
- launchApp:
    clearState: true
- tapOn: Practice
- scrollUntilVisible:
    element: En el mercado
- tapOn: En el mercado
- extendedWaitUntil:
    visible: Pause
    timeout: 30000
- tapOn: Pause
