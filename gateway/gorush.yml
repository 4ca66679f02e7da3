core:
  # Without this, gorush answers before it sends and reports no failure.
  sync: true
  # The default is one per CPU, but a worker only waits for APNs or FCM.
  worker_num: 32

android:
  enabled: true
  key_path: /keys/fcm.json
  # The functions retry. gorush would also report a token that its own retry reached.
  max_retry: 0

ios:
  enabled: true
  key_path: /keys/apns.p8
  max_retry: 0

log:
  hide_messages: true
  hide_token: true
  access_level: error
