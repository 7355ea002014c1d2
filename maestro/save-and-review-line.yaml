appId: app.cuewren
name: A saved line survives a restart and is reviewed with its sound
---
- runFlow: subflows/open-lesson.yaml
- tapOn: "Line actions at 0:05"
- tapOn: Save line
# The row reads "Saved without sound" when FFmpeg fails.
- extendedWaitUntil:
    visible: Saved
    timeout: 30000
- launchApp
- tapOn: Saved
- assertVisible:
    id: saved-line
- tapOn: Review
- tapOn: Replay
- tapOn: Show answer
- assertVisible: A kilo of oranges, please.
