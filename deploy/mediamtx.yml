# MediaMTX 1.17. Cameras publish over RTSPS, and the app reads HLS through the TLS proxy.
authMethod: http
authHTTPAddress: http://127.0.0.1:4000/hooks/media-auth
authHTTPExclude: []

rtspEncryption: strict
rtspTransports: [tcp]
rtspsAddress: :8322
rtspServerCert: /etc/vakta/media.crt
rtspServerKey: /etc/vakta/media.key

hlsAddress: 127.0.0.1:8888
hlsTrustedProxies: [127.0.0.1]
hlsVariant: fmp4

# These default to listening on every interface.
rtmp: false
webrtc: false
srt: false

paths:
  all_others:
