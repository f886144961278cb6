# gorush 1.23. Its API has no authentication by default, so it listens on loopback only.
core:
  address: 127.0.0.1
  port: '8088'
  # Required: otherwise gorush reports no failure, and the backend records every push as sent.
  sync: true
  # Each notification occupies one worker until the platform responds.
  worker_num: 256
  max_notification: 100

queue:
  engine: local

android:
  enabled: true
  key_path: /etc/vakta/fcm-service-account.json

ios:
  enabled: true
  production: true
  key_type: p8
  key_path: /etc/vakta/apns-key.p8
  key_id: ''
  team_id: ''

log:
  format: json
  access_level: error
  hide_token: true
  hide_messages: true
