openapi: 3.1.0
info:
  title: Litremark API
  version: 1.0.0
  description: >-
    Accounts and sync for the Litremark app. Every error has the body
    `{code, message}`. Clients branch on `code`; `message` is for developers.
    Rows merge by last-write-wins on `updatedAt`.
security:
  - accessToken: []

paths:
  /auth/code/request:
    post:
      operationId: requestCode
      summary: Send a 6-digit code by e-mail
      description: >-
        The code replaces any earlier one, is valid for 10 minutes, allows five
        attempts and works once. Known and unknown addresses get the same
        response.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: The mail server accepted the message. }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code/verify:
    post:
      operationId: verifyCode
      summary: Sign in with an e-mail code
      description: The first verified code creates the account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeSignInRequest' }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        '401': { $ref: '#/components/responses/InvalidCode' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/password:
    post:
      operationId: signInWithPassword
      summary: Sign in with a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordSignInRequest' }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        '401':
          description: >-
            `invalid_credentials`: the password is wrong, the account has no
            password, or there is no such account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/refresh:
    post:
      operationId: refreshAccessToken
      summary: Replace the session's access token
      description: >-
        Extends the session to 90 days from now. The refresh token stays the
        same, so the call can be repeated after a lost response.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: The new access token. The previous one is revoked.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefreshResponse' }
        '401':
          description: '`invalid_refresh_token`: the session has ended.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: End the current session
      responses:
        '204': { description: Both of the session's tokens are revoked. }
        '401': { $ref: '#/components/responses/InvalidAccessToken' }
        default: { $ref: '#/components/responses/Failure' }

  /account/password:
    put:
      operationId: setPassword
      summary: Set or reset the password
      description: >-
        Needs an unused code from `POST /auth/code/request` for the account's
        address.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetPasswordRequest' }
      responses:
        '204':
          description: The password is set and all other sessions are revoked.
        '401': { $ref: '#/components/responses/InvalidAccessToken' }
        '403': { $ref: '#/components/responses/InvalidCode' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with all its rows and sessions
      responses:
        '204': { description: The account is deleted. }
        '401': { $ref: '#/components/responses/InvalidAccessToken' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/push:
    post:
      operationId: pushRows
      summary: Upload changed rows
      description: >-
        Stores the valid rows in one transaction. A stored row is replaced only
        by a row with a strictly greater `updatedAt`, so a retry changes
        nothing. The same rule applies to an id that occurs twice in one push.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: Every row that is not in `rejectedRows` is acknowledged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        '401': { $ref: '#/components/responses/InvalidAccessToken' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/pull:
    get:
      operationId: pullRows
      summary: Download the rows that changed after a cursor
      parameters:
        - name: since
          in: query
          description: >-
            The `cursor` of the previous page. Omit it to get every row.
          allowReserved: true
          schema: { $ref: '#/components/schemas/Timestamp' }
      responses:
        '200':
          description: At most 1,000 rows, tombstones included.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        '401': { $ref: '#/components/responses/InvalidAccessToken' }
        default: { $ref: '#/components/responses/Failure' }

  /health:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      description: An opaque token that is valid for 15 minutes.

  responses:
    SignedIn:
      description: A new session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    InvalidAccessToken:
      description: '`invalid_access_token`: refresh the token and retry.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    InvalidCode:
      description: >-
        `invalid_code`: the code is wrong, expired, used or out of attempts.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RateLimited:
      description: '`rate_limited`'
      headers:
        Retry-After:
          description: Seconds until the exceeded limit resets.
          required: true
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Failure:
      description: Any other error. `ErrorCode` lists the statuses.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }

    ErrorCode:
      type: string
      description: |
        | Status | Code | Cause |
        | --- | --- | --- |
        | 400 | `malformed_json` | The body is not a JSON object or array |
        | 400 | `invalid_email` | `email` is missing or not an e-mail address |
        | 400 | `invalid_password` | `password` is missing or of a length that is not allowed |
        | 400 | `invalid_cursor` | `since` is not a cursor |
        | 400 | `too_many_rows` | A push has more than 500 rows |
        | 400 | `invalid_request` | Any other violation of this document |
        | 401, 403 | `invalid_code` | The code is wrong, expired, used or out of attempts |
        | 401 | `invalid_credentials` | The address and password do not match |
        | 401 | `invalid_access_token` | The access token is missing, expired or revoked |
        | 401 | `invalid_refresh_token` | The session has ended |
        | 404 | `not_found` | Unknown path |
        | 405 | `method_not_allowed` | The path does not have this method |
        | 413 | `payload_too_large` | The body exceeds 256 KiB |
        | 415 | `unsupported_media_type` | The body is not `application/json` |
        | 429 | `rate_limited` | See `Retry-After` |
        | 500 | `internal_error` | A defect in the server |
        | 503 | `mail_unavailable` | The mail server did not accept the message |
        | 503 | `database_unavailable` | PostgreSQL is unreachable or timed out |
      enum:
        - malformed_json
        - invalid_email
        - invalid_password
        - invalid_cursor
        - too_many_rows
        - invalid_request
        - invalid_code
        - invalid_credentials
        - invalid_access_token
        - invalid_refresh_token
        - not_found
        - method_not_allowed
        - payload_too_large
        - unsupported_media_type
        - rate_limited
        - internal_error
        - mail_unavailable
        - database_unavailable

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    # Every `date` and `date-time` needs a pattern that checks all but the length
    # of the month (see src/openapi.js). The patterns also exclude what
    # PostgreSQL refuses or alters: year 0000, leap seconds and microseconds.
    Timestamp:
      type: string
      description: A UTC instant as written by `Date.prototype.toISOString`.
      format: date-time
      pattern: '^(?!0000)\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$'
      examples: ['2027-01-21T13:42:07.315Z']

    TimeOfDay:
      type: string
      pattern: '^([01]\d|2[0-3]):[0-5]\d$'
      examples: ['14:00']

    Email:
      type: string
      description: An ASCII address. It is trimmed and compared without case.
      maxLength: 254
      pattern: '^\s*[\w!#$%&''*+/=?^`{|}~-]+(\.[\w!#$%&''*+/=?^`{|}~-]+)*@[A-Za-z0-9][A-Za-z0-9-]*(\.[A-Za-z0-9][A-Za-z0-9-]*)+\s*$'

    Code:
      type: string
      pattern: '^\d{6}$'

    Account:
      type: object
      additionalProperties: false
      required: [userId, email, createdAt]
      properties:
        userId: { type: string, format: uuid }
        email: { type: string, description: Trimmed and in lower case. }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    Session:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken, account]
      properties:
        accessToken: { type: string, description: Valid for 15 minutes. }
        refreshToken:
          type: string
          description: Valid until 90 days after its last use.
        account: { $ref: '#/components/schemas/Account' }

    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }

    CodeSignInRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/Code' }

    PasswordSignInRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 128 }

    RefreshRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string }

    RefreshResponse:
      type: object
      additionalProperties: false
      required: [accessToken]
      properties:
        accessToken: { type: string }

    SetPasswordRequest:
      type: object
      additionalProperties: false
      required: [code, password]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        password: { type: string, minLength: 12, maxLength: 128 }

    Settings:
      type: object
      additionalProperties: false
      required:
        - id
        - unit
        - dayStart
        - dayEnd
        - servingMl
        - remindersOn
        - dailyGoalMl
        - updatedAt
      properties:
        id: { type: string, enum: [settings] }
        unit: { type: string, enum: [ml, oz] }
        dayStart: { $ref: '#/components/schemas/TimeOfDay' }
        dayEnd: { $ref: '#/components/schemas/TimeOfDay' }
        servingMl: { type: integer, minimum: 50, maximum: 2000 }
        remindersOn: { type: boolean }
        dailyGoalMl: { type: integer, enum: [2000] }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }

    TimeLabel:
      type: object
      additionalProperties: false
      required:
        [id, time, reminderOn, quoteStyle, createdAt, updatedAt, deleted]
      properties:
        id:
          type: string
          description: '`label-` followed by the value of `time`.'
          pattern: '^label-\d\d:\d\d$'
        time: { $ref: '#/components/schemas/TimeOfDay' }
        reminderOn: { type: boolean }
        quoteStyle: { type: string, enum: [gentle, coach, playful] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }

    DrinkEntry:
      type: object
      additionalProperties: false
      required:
        [id, takenAt, amountMl, source, dayKey, createdAt, updatedAt, deleted]
      properties:
        id:
          type: string
          description: A UUID in lower case.
          pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
        takenAt:
          type: string
          description: >-
            Local time to the second, with a numeric UTC offset. It is returned
            exactly as it was sent.
          format: date-time
          pattern: '^(?!0000)\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d[+-]([01]\d|2[0-3]):[0-5]\d$'
          examples: ['2027-01-21T14:42:07+01:00']
        amountMl: { type: integer, minimum: 1, maximum: 2000 }
        source: { type: string, enum: [button, custom, edit] }
        dayKey:
          type: string
          description: The local date of `takenAt`.
          format: date
          pattern: '^(?!0000)\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$'
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }

    PushedRow:
      type: object
      description: >-
        The envelope requires only a string `id`. A row that violates its own
        schema is listed in `rejectedRows` and does not fail the push.
      additionalProperties: true
      required: [id]
      properties:
        id: { type: string }

    PushRequest:
      type: object
      description: At most 500 rows in the three arrays together.
      additionalProperties: false
      required: [settings, timeLabels, drinkEntries]
      properties:
        settings:
          type: array
          description: Rows of the schema `Settings`.
          items: { $ref: '#/components/schemas/PushedRow' }
        timeLabels:
          type: array
          description: Rows of the schema `TimeLabel`.
          items: { $ref: '#/components/schemas/PushedRow' }
        drinkEntries:
          type: array
          description: Rows of the schema `DrinkEntry`.
          items: { $ref: '#/components/schemas/PushedRow' }

    RejectedRow:
      type: object
      additionalProperties: false
      required: [id, code]
      properties:
        id: { type: string }
        code: { type: string, enum: [invalid_row] }

    PushResponse:
      type: object
      additionalProperties: false
      required: [rejectedRows]
      properties:
        rejectedRows:
          type: array
          items: { $ref: '#/components/schemas/RejectedRow' }

    PullResponse:
      type: object
      additionalProperties: false
      required: [settings, timeLabels, drinkEntries, cursor, hasMore]
      properties:
        settings:
          type: array
          maxItems: 1
          items: { $ref: '#/components/schemas/Settings' }
        timeLabels:
          type: array
          items: { $ref: '#/components/schemas/TimeLabel' }
        drinkEntries:
          type: array
          items: { $ref: '#/components/schemas/DrinkEntry' }
        cursor:
          description: >-
            The next `since`. It is assigned by the server and unrelated to any
            `updatedAt`. An empty page repeats `since`, or has null if `since`
            was omitted.
          oneOf:
            - $ref: '#/components/schemas/Timestamp'
            - type: 'null'
        hasMore: { type: boolean }
