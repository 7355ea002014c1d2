appId: app.cuewren
name: A lesson shows both tracks and steps by line
---
- runFlow: subflows/open-lesson.yaml
- tapOn:
    id: subtitle-row
    index: 1
- assertVisible:
    id: subtitle-a
- assertVisible:
    id: subtitle-b
- tapOn: Next line
- tapOn:
    id: subtitle-a
- assertVisible: "Line at 0:09"
