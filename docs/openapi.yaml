openapi: 3.1.0
info:
  title: Camera server
  version: 1.1.0
  description: |
    What the app asks of a business's video management server. Paths are relative to the address
    typed at sign-in, which may have a port and a sub-path.

    The app sends times in UTC and accepts any ISO 8601 offset and fraction, but no time without a
    zone. It ignores unknown fields, and copes with an error body that is not JSON. A field that is
    not required may also be null or blank.

    Time zones, snapshots, SSO, logout, sequence numbers and a small rendition are optional.
    Screenshots on iOS need snapshots.
servers:
  - url: /
security:
  - bearer: []
paths:
  /auth/login:
    post:
      operationId: login
      summary: Sign in with a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [username, password]
              properties:
                username: {type: string}
                password: {type: string}
                location: {$ref: '#/components/schemas/Location'}
      responses:
        '200': {$ref: '#/components/responses/Tokens'}
        '401':
          {
            $ref: '#/components/responses/Error',
            description: Wrong name or password,
          }
        '403': {$ref: '#/components/responses/SignInRefused'}
        default: {$ref: '#/components/responses/Error'}
  /auth/sso/config:
    get:
      operationId: ssoConfig
      summary: Find the identity provider
      security: []
      responses:
        '200':
          description: An OpenID provider, and the app's public client there
          content:
            application/json:
              schema:
                type: object
                required: [issuer, clientId]
                properties:
                  issuer: {type: string, format: uri}
                  clientId: {type: string}
                  scopes:
                    {type: array, items: {type: string}, default: [openid]}
                  redirectUri:
                    type: string
                    pattern: '^com\.businesscameramonitoring:'
                    default: 'com.businesscameramonitoring:/oauth'
                    description: The address registered at the provider. It must be on the app's own scheme; a web address is ignored.
                    examples: ['com.businesscameramonitoring://oauth/callback']
        '404':
          {$ref: '#/components/responses/Error', description: There is no SSO}
        default: {$ref: '#/components/responses/Error'}
  /auth/sso/exchange:
    post:
      operationId: ssoExchange
      summary: Trade an authorization code and its PKCE verifier for tokens
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, codeVerifier, redirectUri]
              properties:
                code: {type: string}
                codeVerifier: {type: string}
                redirectUri:
                  {
                    type: string,
                    examples: ['com.businesscameramonitoring:/oauth'],
                  }
                location: {$ref: '#/components/schemas/Location'}
      responses:
        '200': {$ref: '#/components/responses/Tokens'}
        '401':
          {
            $ref: '#/components/responses/Error',
            description: The provider refused the code,
          }
        '403': {$ref: '#/components/responses/SignInRefused'}
        default: {$ref: '#/components/responses/Error'}
  /auth/refresh:
    post:
      operationId: refresh
      summary: Renew the access token
      description: |
        400, 401 and 403 end the session; any other failure is tried again. Keep a rotated token
        usable for a few seconds, in case the reply is lost.
      security: []
      requestBody: {$ref: '#/components/requestBodies/RefreshToken'}
      responses:
        '200':
          description: A new access token. Without a new refresh token, the old one stays in use.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Tokens'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: logout
      summary: Revoke a session
      description: Signing out never depends on the answer.
      security: []
      requestBody: {$ref: '#/components/requestBodies/RefreshToken'}
      responses:
        '204': {description: Revoked}
        default: {$ref: '#/components/responses/Error'}
  /audit/login:
    post:
      operationId: audit
      summary: Record where a sign-in took place
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginAudit'}
      responses:
        '204': {description: Recorded}
        '403': {$ref: '#/components/responses/SignInRefused'}
        default: {$ref: '#/components/responses/Error'}
  /me:
    get:
      operationId: me
      summary: The user and their rights
      responses:
        '200':
          description: The signed-in user
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /sites:
    get:
      operationId: sites
      summary: The sites that the user may see
      responses:
        '200':
          description: Up to 2,000 sites
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/Site'}}
        default: {$ref: '#/components/responses/Error'}
  /sites/{id}/cameras:
    get:
      operationId: cameras
      summary: A site's cameras
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Up to 2,000 cameras
          content:
            application/json:
              schema:
                {type: array, items: {$ref: '#/components/schemas/Camera'}}
        default: {$ref: '#/components/responses/Error'}
  /cameras/{id}/snapshot.jpg:
    get:
      operationId: snapshot
      summary: A still picture
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: at,
            in: query,
            description: 'If absent, now. A server may round it to a nearby frame or keyframe.',
            schema: {$ref: '#/components/schemas/Time'},
          }
        - {
            name: width,
            in: query,
            description: 'The least width wanted, in pixels. If absent, full size',
            schema: {type: integer, minimum: 1},
          }
      responses:
        '200':
          description: The picture
          content:
            image/jpeg: {}
        '404':
          {
            $ref: '#/components/responses/Error',
            description: There is no picture,
          }
        default: {$ref: '#/components/responses/Error'}
  /cameras/{id}/recordings:
    get:
      operationId: recordings
      summary: When a camera recorded
      description: Needs `canPlayback`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Start'
        - $ref: '#/components/parameters/End'
      responses:
        '200':
          description: Up to 20,000 segments in any order. They may touch, overlap or reach outside the range.
          content:
            application/json:
              schema:
                {
                  type: array,
                  items: {$ref: '#/components/schemas/RecordingSegment'},
                }
        default: {$ref: '#/components/responses/Error'}
  /cameras/{id}/playback.m3u8:
    get:
      operationId: playback
      summary: Play a range within one continuous recording
      description: |
        Needs `canPlayback`. The range may cover files that lie less than 1 s apart. A server may refuse
        such a range, or end the playlist at the gap; the app then asks for each file.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Start'
        - $ref: '#/components/parameters/End'
      responses:
        '200':
          description: |
            HLS whose time 0 is `start`. With `EXT-X-PROGRAM-DATE-TIME` it may begin at a keyframe up to
            20 s from `start`. `FRAME-RATE`, if given, sets the length of a frame step.
          content:
            application/vnd.apple.mpegurl: {}
        default: {$ref: '#/components/responses/Error'}
  /cameras/{id}/clip.mp4:
    get:
      operationId: clip
      summary: Export at most 30 minutes
      description: Needs `canDownload`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Start'
        - $ref: '#/components/parameters/End'
      responses:
        '200':
          description: The clip, with or without Content-Length
          content:
            video/mp4: {}
        default: {$ref: '#/components/responses/Error'}
  /cameras/{id}/ptz/move:
    post:
      operationId: ptzMove
      summary: Start or keep moving
      description: |
        Needs `canPtz`. Repeated every 500 ms while a direction is held. A server should stop the
        camera itself 1.5 s after the last move.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Controller'
        - $ref: '#/components/parameters/Sequence'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [direction, speed]
              properties:
                direction: {enum: [up, down, left, right, zoomIn, zoomOut]}
                speed: {type: integer, minimum: 1, maximum: 10}
      responses:
        2XX: {$ref: '#/components/responses/Accepted'}
        default: {$ref: '#/components/responses/Error'}
  /cameras/{id}/ptz/stop:
    post:
      operationId: ptzStop
      summary: Stop moving
      description: Needs `canPtz`. Repeated until it is acknowledged.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Controller'
        - $ref: '#/components/parameters/Sequence'
      responses:
        2XX: {$ref: '#/components/responses/Accepted'}
        default: {$ref: '#/components/responses/Error'}
  /cameras/{id}/ptz/preset:
    post:
      operationId: ptzPreset
      summary: Go to a preset
      description: Needs `canPtz`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Controller'
        - $ref: '#/components/parameters/Sequence'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [index]
              properties:
                index: {type: integer}
      responses:
        2XX: {$ref: '#/components/responses/Accepted'}
        default: {$ref: '#/components/responses/Error'}
  /cameras/{id}/presets:
    get:
      operationId: presets
      summary: A camera's preset positions
      description: Needs `canPtz`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Presets in any order
          content:
            application/json:
              schema:
                {type: array, items: {$ref: '#/components/schemas/Preset'}}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: Also sent for playlists and segments on the server's origin, and never to another.
  parameters:
    Id: {name: id, in: path, required: true, schema: {type: string}}
    Start:
      {
        name: start,
        in: query,
        required: true,
        schema: {$ref: '#/components/schemas/Time'},
      }
    End:
      {
        name: end,
        in: query,
        required: true,
        schema: {$ref: '#/components/schemas/Time'},
      }
    Controller:
      name: X-Ptz-Controller
      in: header
      description: One id for each run of the app
      schema: {type: string}
    Sequence:
      name: X-Ptz-Sequence
      in: header
      description: |
        Rises with each command; a repeat keeps its number. A server that enforces the order ignores
        a command below the highest number it has seen from that controller for that camera.
      schema: {type: integer, minimum: 0}
  requestBodies:
    RefreshToken:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [refreshToken]
            properties:
              refreshToken: {type: string}
  responses:
    Tokens:
      description: A new pair of tokens
      content:
        application/json:
          schema:
            allOf:
              - $ref: '#/components/schemas/Tokens'
              - {type: object, required: [refreshToken]}
    Accepted:
      description: The command was received
      headers:
        X-Ptz-Sequence:
          description: Echoed only by a server that enforces the order
          schema: {type: integer}
    SignInRefused:
      description: The code `account_disabled` reads "Account disabled". For any other, the app shows the message.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Error:
      description: 401 means that the access token has expired, and 403 that a right or a site is missing.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Time: {type: string, format: date-time}
    Tokens:
      type: object
      description: |
        The access token's life is `expiresIn`, or else runs to `accessExpiresAt`, or else to the JWT's
        `exp`. With none of them it is taken to be 5 minutes.
      required: [accessToken]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
        expiresIn: {type: number, description: Seconds}
        accessExpiresAt: {$ref: '#/components/schemas/Time'}
        userId:
          {
            type: string,
            description: 'If absent, `/me` is asked before the audit.',
          }
    Error:
      type: object
      properties:
        code: {type: string}
        message:
          {type: string, description: The user sees it when a call is refused.}
    Location:
      type: object
      description: The coordinates are null where the user refused or the reading timed out.
      required: [lat, lon, accuracyM, permission]
      properties:
        lat: {type: [number, 'null']}
        lon: {type: [number, 'null']}
        accuracyM: {type: [number, 'null']}
        permission: {enum: [granted, denied]}
    LoginAudit:
      allOf:
        - $ref: '#/components/schemas/Location'
        - type: object
          required: [userId, at]
          properties:
            userId: {type: string}
            at: {$ref: '#/components/schemas/Time'}
    User:
      type: object
      required: [id]
      properties:
        id: {type: string}
        displayName: {type: string, description: 'If absent, the id'}
        role: {type: string, examples: [employee, manager]}
        canPtz: {type: boolean, default: false}
        canPlayback: {type: boolean, default: false}
        canDownload: {type: boolean, default: false}
        siteIds: {type: array, items: {type: string}}
    Site:
      type: object
      required: [id]
      properties:
        id: {type: string}
        name: {type: string, description: 'If absent, the id'}
        cameraCount: {type: integer, minimum: 0}
        onlineCount: {type: integer, minimum: 0}
        timeZone:
          {
            type: string,
            description: "An IANA name. If absent, the app uses the phone's zone. If unknown, it also warns.",
          }
    Camera:
      type: object
      required: [id]
      properties:
        id: {type: string}
        siteId:
          {type: string, description: A camera of another site is left out.}
        name: {type: string, description: 'If absent, the id'}
        online: {type: boolean, default: true}
        ptz: {type: boolean, default: false}
        liveUrl:
          type: string
          format: uri-reference
          description: An HLS media or multivariant playlist, absolute or relative to the server's address. Without it the camera has no live video.
        subUrl:
          {
            type: string,
            format: uri-reference,
            description: A separate small stream,
          }
        order:
          {
            type: integer,
            description: 'Cameras without one come last, as listed.',
          }
    RecordingSegment:
      type: object
      required: [start, end]
      properties:
        cameraId: {type: string}
        start: {$ref: '#/components/schemas/Time'}
        end: {$ref: '#/components/schemas/Time'}
    Preset:
      type: object
      description: Presets without a name follow the named ones, and show their index.
      required: [index]
      properties:
        id: {type: string}
        cameraId: {type: string}
        name: {type: string}
        index: {type: integer}
