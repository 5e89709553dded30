# Not yet run on a device. Needs a debug build and the demo shop (npm start).
appId: com.sportswearshop
name: A link opens its screen when the app is closed
---
- runFlow: first-launch.yaml
- stopApp
- openLink: sportswearshop://shop
# iOS asks before the first link.
- tapOn:
    text: Open
    optional: true
- assertVisible: Women
