openapi: 3.0.3
info:
  title: Peshi API
  version: 1.0.0
paths:
  /auth/code:
    post:
      operationId: auth_code_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/passkey/options:
    post:
      operationId: auth_passkey_options_create
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: PublicKeyCredentialRequestOptionsJSON
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/passkey/verify:
    post:
      operationId: auth_passkey_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/signout:
    post:
      operationId: auth_signout_create
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: auth_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases:
    get:
      operationId: cases_pull
      description: Return the cases that changed after the cursor. 410 means that
        the cursor predates a restore.
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: The previous page's cursor. Omit it at first.
      tags:
      - cases
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: cases_create
      description: Add a case by CNR or by its header. 200 returns the caller's existing
        case with that id or CNR.
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaseCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}:
    get:
      operationId: cases_retrieve
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    put:
      operationId: cases_update
      description: Change the fields that are sent. The header and status are ignored
        for a case with a CNR.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaseEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: cases_destroy
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
      tags:
      - cases
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/acknowledge-date-change:
    post:
      operationId: cases_acknowledge_date_change_create
      description: Clear the caller's `dateChanged`, unless a newer change exists.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DateChangeAcknowledgementRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/adjournments/{hearing_date}:
    put:
      operationId: cases_adjournments_update
      description: Save the date that the judge gave. `replacedCourtDate` defaults
        to the court's current date.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: hearing_date
        schema:
          type: string
          format: date
        required: true
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdjournmentEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: cases_adjournments_destroy
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: hearing_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
      tags:
      - cases
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/business/{hearing_date}:
    put:
      operationId: cases_business_update
      description: Store a hearing's business from the portal. 422 means that `pageHtml`
        is not that hearing's Daily Status.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: hearing_date
        schema:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        required: true
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BusinessPageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/clients/{client_id}:
    put:
      operationId: cases_clients_update
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: client_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: cases_clients_destroy
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: client_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
      tags:
      - cases
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/files:
    post:
      operationId: cases_files_create
      description: Attach a file of at most 25 MB. 200 returns the attachment that
        an earlier request with this `id` created.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AttachmentUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/judgments/{judgment_id}/fetch:
    post:
      operationId: cases_judgments_fetch_create
      description: Store the PDF from the court source, unless one is stored. 404
        `order_not_uploaded` if the court has none.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: judgment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Judgment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/judgments/{judgment_id}/file:
    post:
      operationId: cases_judgments_file_create
      description: Store the PDF that the owner got from the portal, unless one is
        stored.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: judgment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FileUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Judgment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/messages:
    post:
      operationId: cases_messages_create
      description: Queue a message to a client. 409 when the date, text or recipient
        differs from the expected one.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageLog'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageLog'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/notes/{hearing_date}:
    put:
      operationId: cases_notes_update
      description: Save a note. If `baseUpdatedAt` is not the current version, the
        losing text joins `conflictText`.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: hearing_date
        schema:
          type: string
          format: date
        required: true
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: cases_notes_destroy
      description: Delete a note. With `baseUpdatedAt`, text of any other version
        survives as `conflictText`.
      parameters:
      - in: query
        name: baseUpdatedAt
        schema:
          type: string
          format: date-time
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: hearing_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
      tags:
      - cases
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/refresh:
    post:
      operationId: cases_refresh_create
      description: Merge the court's current record. A failure keeps the data and
        sets `syncState` and `syncError`.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaseRefreshRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/shares:
    post:
      operationId: cases_shares_create
      description: Create a share. 200 with the existing share when the case is already
        shared with `granteeEmail`.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewShareRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Share'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Share'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/{case_id}/shares/{share_id}:
    delete:
      operationId: cases_shares_destroy
      description: Revoke a share as the owner, or leave it as its recipient.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: share_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cases/preview:
    post:
      operationId: cases_preview_create
      description: Return the court's record without saving it. 422 means that `pageHtml`
        is not that CNR's case page.
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaseLookupRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CasePreview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /cause-lists:
    post:
      operationId: cause_lists_create
      description: Return a court's cause list, which has no rows until it is published.
        422 means that `pageHtml` has none.
      tags:
      - cause-lists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CauseListLookupRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CauseList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /directory/complexes:
    get:
      operationId: directory_complexes_list
      description: Return the court complexes of a district, each with its establishments.
      parameters:
      - in: query
        name: districtCode
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9]{1,16}$
        required: true
      - in: query
        name: stateCode
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9]{1,16}$
        required: true
      tags:
      - directory
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CourtComplex'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /directory/courts:
    get:
      operationId: directory_courts_list
      description: Return the courts of an establishment.
      parameters:
      - in: query
        name: establishmentCode
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9]{1,16}$
        required: true
      tags:
      - directory
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Court'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /directory/districts:
    get:
      operationId: directory_districts_list
      description: Return the districts of a state.
      parameters:
      - in: query
        name: stateCode
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9]{1,16}$
        required: true
      tags:
      - directory
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DirectoryEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /directory/states:
    get:
      operationId: directory_states_list
      description: Return the states and union territories.
      tags:
      - directory
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DirectoryEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /files/{key}:
    get:
      operationId: files_retrieve
      description: Download by an attachment's `storageKey` or `thumbnailKey`, or
        by a judgment's `fileKey`.
      parameters:
      - in: path
        name: key
        schema:
          type: string
        required: true
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: files_destroy
      description: Delete an attachment by its `storageKey`, or the stored PDF of
        a judgment by its `fileKey`.
      parameters:
      - in: path
        name: key
        schema:
          type: string
        required: true
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: health_retrieve
      description: 503 without PostgreSQL. 200 and `degraded` without Redis, because
        users can still read and save.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /imports:
    post:
      operationId: imports_create
      description: Import the official app's myCases.txt, or the CNRs in a text, CSV
        or .xlsx file.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    put:
      operationId: me_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: me_destroy
      description: Delete the account and everything in it.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/auto-sms-request:
    post:
      operationId: me_auto_sms_request_create
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/passkeys:
    get:
      operationId: me_passkeys_list
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Passkey'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: me_passkeys_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyRegistrationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/passkeys/{passkey_id}:
    delete:
      operationId: me_passkeys_destroy
      parameters:
      - in: path
        name: passkey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/passkeys/options:
    post:
      operationId: me_passkeys_options_create
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: PublicKeyCredentialCreationOptionsJSON
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/push-token:
    put:
      operationId: me_push_token_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /notifications:
    get:
      operationId: notifications_list
      description: The oldest pushes that this phone has not acknowledged, up to 100.
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Notification'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /notifications/acknowledge:
    post:
      operationId: notifications_acknowledge_create
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationAcknowledgementRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /webhooks/whatsapp:
    get:
      operationId: webhooks_whatsapp_retrieve
      description: Confirm the webhook's address to WhatsApp by returning `hub.challenge`.
      parameters:
      - in: query
        name: hub.challenge
        schema:
          type: string
        required: true
      - in: query
        name: hub.mode
        schema:
          type: string
        required: true
      - in: query
        name: hub.verify_token
        schema:
          type: string
        required: true
      tags:
      - webhooks
      responses:
        '200':
          content:
            text/plain:
              schema:
                type: string
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: webhooks_whatsapp_create
      description: Answer the clients' messages in a signed Cloud API payload.
      parameters:
      - in: header
        name: X-Hub-Signature-256
        schema:
          type: string
        required: true
      tags:
      - webhooks
      requestBody:
        content:
          application/json:
            schema:
              type: object
              additionalProperties: {}
      responses:
        '200':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Adjournment:
      type: object
      properties:
        hearingDate:
          type: string
          format: date
          readOnly: true
        nextDate:
          type: string
          format: date
          readOnly: true
        purpose:
          type: string
          readOnly: true
        kind:
          enum:
          - heard
          - moved
          type: string
          description: |-
            * `heard` - Heard
            * `moved` - Moved
          x-spec-enum-id: 7f0346c991778cae
          readOnly: true
        replacedCourtDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        isResolved:
          type: boolean
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - hearingDate
      - isResolved
      - kind
      - nextDate
      - purpose
      - replacedCourtDate
      - updatedAt
    AdjournmentEditRequest:
      type: object
      properties:
        nextDate:
          type: string
          format: date
        kind:
          enum:
          - heard
          - moved
          type: string
          description: |-
            * `heard` - Heard
            * `moved` - Moved
          x-spec-enum-id: 7f0346c991778cae
        purpose:
          type: string
          maxLength: 500
        replacedCourtDate:
          type: string
          format: date
          nullable: true
        isResolved:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
      - kind
      - nextDate
      - updatedAt
    AssertionRequest:
      type: object
      properties:
        clientDataJSON:
          type: string
        authenticatorData:
          type: string
        signature:
          type: string
      required:
      - authenticatorData
      - clientDataJSON
      - signature
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        caseId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        mime:
          type: string
          readOnly: true
        sizeBytes:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        storageKey:
          type: string
          readOnly: true
        thumbnailKey:
          type: string
          readOnly: true
          nullable: true
        uploadState:
          enum:
          - done
          type: string
          description: '* `done` - done'
          x-spec-enum-id: 6ddf26850e6c3572
          readOnly: true
          default: done
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - caseId
      - createdAt
      - id
      - mime
      - name
      - sizeBytes
      - storageKey
      - thumbnailKey
      - uploadState
    AttachmentUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        id:
          type: string
          format: uuid
      required:
      - file
      - id
    AttestationRequest:
      type: object
      properties:
        clientDataJSON:
          type: string
        attestationObject:
          type: string
      required:
      - attestationObject
      - clientDataJSON
    AuthenticationCredentialRequest:
      type: object
      properties:
        id:
          type: string
        response:
          $ref: '#/components/schemas/AssertionRequest'
      required:
      - id
      - response
    BusinessPageRequest:
      type: object
      properties:
        pageHtml:
          type: string
      required:
      - pageHtml
    Capabilities:
      type: object
      properties:
        courtSource:
          type: boolean
        sms:
          type: boolean
        whatsapp:
          type: boolean
        passkeys:
          type: boolean
      required:
      - courtSource
      - passkeys
      - sms
      - whatsapp
    Case:
      type: object
      description: A case with all the records that the caller may read.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        ownerName:
          type: string
          readOnly: true
        role:
          enum:
          - owner
          - advocate
          type: string
          description: |-
            * `owner` - Owner
            * `advocate` - Advocate
          x-spec-enum-id: fe695af10515c3d1
          readOnly: true
        cnr:
          type: string
          readOnly: true
          nullable: true
        caseType:
          type: string
          readOnly: true
        caseNumber:
          type: string
          readOnly: true
        year:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          nullable: true
        court:
          type: string
          readOnly: true
        establishment:
          type: string
          readOnly: true
        state:
          type: string
          readOnly: true
        district:
          type: string
          readOnly: true
        petitioner:
          type: string
          readOnly: true
        respondent:
          type: string
          readOnly: true
        advocates:
          type: array
          items:
            type: string
            maxLength: 500
          readOnly: true
        fir:
          type: string
          readOnly: true
          nullable: true
        filingDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        additionalPetitioners:
          type: array
          items:
            type: string
            title: Additional petitioners
          readOnly: true
        additionalRespondents:
          type: array
          items:
            type: string
            title: Additional respondents
          readOnly: true
        acts:
          type: array
          items:
            type: string
          readOnly: true
        status:
          enum:
          - pending
          - disposed
          type: string
          description: |-
            * `pending` - Pending
            * `disposed` - Disposed
          x-spec-enum-id: 17337a9c1804e46e
          readOnly: true
        stage:
          type: string
          readOnly: true
        disposal:
          type: string
          readOnly: true
        decisionDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        lastHearingDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        nextHearing:
          type: string
          format: date
          readOnly: true
          nullable: true
        prevNextHearing:
          type: string
          format: date
          readOnly: true
          nullable: true
        dateChanged:
          type: boolean
          readOnly: true
        dateChangedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        effectiveNextHearing:
          type: string
          format: date
          readOnly: true
          nullable: true
        conflictingNextHearing:
          type: string
          format: date
          readOnly: true
          nullable: true
        lastBusiness:
          type: string
          readOnly: true
        syncState:
          enum:
          - pending_fetch
          - synced
          - error
          type: string
          description: |-
            * `pending_fetch` - Pending Fetch
            * `synced` - Synced
            * `error` - Error
          x-spec-enum-id: 35ae18d72cf8f72f
          readOnly: true
        syncError:
          enum:
          - ''
          - not_found
          - unavailable
          type: string
          description: |-
            * `` - None
            * `not_found` - Not Found
            * `unavailable` - Unavailable
          x-spec-enum-id: 9fe6a690268d590c
          readOnly: true
        lastSyncedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isImportOnly:
          type: boolean
          description: Whether `last_synced_at` is the time of an import, and no check
            with the court has succeeded since.
          readOnly: true
        label:
          type: string
          readOnly: true
        officeFileNumber:
          type: string
          readOnly: true
        representedParty:
          type: string
          readOnly: true
        remarks:
          type: string
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        hearings:
          type: array
          items:
            $ref: '#/components/schemas/Hearing'
          readOnly: true
        judgments:
          type: array
          items:
            $ref: '#/components/schemas/Judgment'
          readOnly: true
        notes:
          type: array
          items:
            $ref: '#/components/schemas/HearingNote'
          readOnly: true
        adjournments:
          type: array
          items:
            $ref: '#/components/schemas/Adjournment'
          readOnly: true
        clients:
          type: array
          items:
            $ref: '#/components/schemas/Client'
          readOnly: true
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
          readOnly: true
        shares:
          type: array
          items:
            $ref: '#/components/schemas/Share'
          readOnly: true
        messages:
          type: array
          items:
            $ref: '#/components/schemas/MessageLog'
          readOnly: true
      required:
      - acts
      - additionalPetitioners
      - additionalRespondents
      - adjournments
      - advocates
      - attachments
      - caseNumber
      - caseType
      - clients
      - cnr
      - conflictingNextHearing
      - court
      - createdAt
      - dateChanged
      - dateChangedAt
      - decisionDate
      - disposal
      - district
      - effectiveNextHearing
      - establishment
      - filingDate
      - fir
      - hearings
      - id
      - isImportOnly
      - judgments
      - label
      - lastBusiness
      - lastHearingDate
      - lastSyncedAt
      - messages
      - nextHearing
      - notes
      - officeFileNumber
      - ownerId
      - ownerName
      - petitioner
      - prevNextHearing
      - remarks
      - representedParty
      - respondent
      - role
      - shares
      - stage
      - state
      - status
      - syncError
      - syncState
      - updatedAt
      - year
    CaseCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        cnr:
          type: string
          nullable: true
          minLength: 1
        pageHtml:
          type: string
          nullable: true
        caseType:
          type: string
          maxLength: 500
        caseNumber:
          type: string
          maxLength: 500
        year:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        court:
          type: string
          maxLength: 500
        establishment:
          type: string
          maxLength: 500
        state:
          type: string
          maxLength: 500
        district:
          type: string
          maxLength: 500
        petitioner:
          type: string
          maxLength: 500
        respondent:
          type: string
          maxLength: 500
        advocates:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
          maxItems: 100
        fir:
          type: string
          nullable: true
          maxLength: 500
        filingDate:
          type: string
          format: date
          nullable: true
        status:
          enum:
          - pending
          - disposed
          type: string
          description: |-
            * `pending` - Pending
            * `disposed` - Disposed
          x-spec-enum-id: 17337a9c1804e46e
        stage:
          type: string
          maxLength: 500
        nextHearing:
          type: string
          format: date
          nullable: true
        label:
          type: string
          maxLength: 500
        officeFileNumber:
          type: string
          maxLength: 500
        representedParty:
          type: string
          maxLength: 500
        remarks:
          type: string
          maxLength: 5000
      required:
      - id
    CaseEditRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        cnr:
          type: string
          nullable: true
          minLength: 1
        pageHtml:
          type: string
          nullable: true
        caseType:
          type: string
          maxLength: 500
        caseNumber:
          type: string
          maxLength: 500
        year:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        court:
          type: string
          maxLength: 500
        establishment:
          type: string
          maxLength: 500
        state:
          type: string
          maxLength: 500
        district:
          type: string
          maxLength: 500
        petitioner:
          type: string
          maxLength: 500
        respondent:
          type: string
          maxLength: 500
        advocates:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
          maxItems: 100
        fir:
          type: string
          nullable: true
          maxLength: 500
        filingDate:
          type: string
          format: date
          nullable: true
        status:
          enum:
          - pending
          - disposed
          type: string
          description: |-
            * `pending` - Pending
            * `disposed` - Disposed
          x-spec-enum-id: 17337a9c1804e46e
        stage:
          type: string
          maxLength: 500
        nextHearing:
          type: string
          format: date
          nullable: true
        label:
          type: string
          maxLength: 500
        officeFileNumber:
          type: string
          maxLength: 500
        representedParty:
          type: string
          maxLength: 500
        remarks:
          type: string
          maxLength: 5000
      required:
      - updatedAt
    CaseLookupRequest:
      type: object
      properties:
        pageHtml:
          type: string
          nullable: true
        cnr:
          type: string
          minLength: 1
      required:
      - cnr
    CasePreview:
      type: object
      description: A court record that is not saved. Its fields have the same names
        and types as those of a case.
      properties:
        cnr:
          type: string
          readOnly: true
          nullable: true
        caseType:
          type: string
          readOnly: true
        caseNumber:
          type: string
          readOnly: true
        year:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          nullable: true
        court:
          type: string
          readOnly: true
        establishment:
          type: string
          readOnly: true
        state:
          type: string
          readOnly: true
        district:
          type: string
          readOnly: true
        petitioner:
          type: string
          readOnly: true
        respondent:
          type: string
          readOnly: true
        advocates:
          type: array
          items:
            type: string
            maxLength: 500
          readOnly: true
        fir:
          type: string
          readOnly: true
          nullable: true
        filingDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        additionalPetitioners:
          type: array
          items:
            type: string
            title: Additional petitioners
          readOnly: true
        additionalRespondents:
          type: array
          items:
            type: string
            title: Additional respondents
          readOnly: true
        acts:
          type: array
          items:
            type: string
          readOnly: true
        status:
          enum:
          - pending
          - disposed
          type: string
          description: |-
            * `pending` - Pending
            * `disposed` - Disposed
          x-spec-enum-id: 17337a9c1804e46e
          readOnly: true
        stage:
          type: string
          readOnly: true
        disposal:
          type: string
          readOnly: true
        decisionDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        lastHearingDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        nextHearing:
          type: string
          format: date
          readOnly: true
          nullable: true
        hearings:
          type: array
          items:
            $ref: '#/components/schemas/PreviewHearing'
          readOnly: true
        orders:
          type: array
          items:
            $ref: '#/components/schemas/PreviewOrder'
          readOnly: true
      required:
      - acts
      - additionalPetitioners
      - additionalRespondents
      - advocates
      - caseNumber
      - caseType
      - cnr
      - court
      - decisionDate
      - disposal
      - district
      - establishment
      - filingDate
      - fir
      - hearings
      - lastHearingDate
      - nextHearing
      - orders
      - petitioner
      - respondent
      - stage
      - state
      - status
      - year
    CaseRefreshRequest:
      type: object
      properties:
        pageHtml:
          type: string
          nullable: true
    CauseList:
      type: object
      properties:
        court:
          type: string
        date:
          type: string
          format: date
          nullable: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/CauseListRow'
      required:
      - court
      - date
      - rows
    CauseListLookupRequest:
      oneOf:
      - $ref: '#/components/schemas/CauseListQueryRequest'
      - $ref: '#/components/schemas/CauseListPageRequest'
    CauseListPageRequest:
      type: object
      properties:
        pageHtml:
          type: string
      required:
      - pageHtml
    CauseListQueryRequest:
      type: object
      properties:
        establishmentCode:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9]{1,16}$
        courtNumber:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9]{1,16}$
        date:
          type: string
          format: date
        kind:
          enum:
          - civil
          - criminal
          type: string
          description: |-
            * `civil` - civil
            * `criminal` - criminal
          x-spec-enum-id: ef3c364006168d4c
      required:
      - courtNumber
      - date
      - establishmentCode
      - kind
    CauseListRow:
      type: object
      properties:
        itemNumber:
          type: integer
        caseNumber:
          type: string
          description: As the court writes it, such as O.S./448/2022.
        cnr:
          type: string
          nullable: true
        petitioner:
          type: string
        respondent:
          type: string
        advocates:
          type: array
          items:
            type: string
        purpose:
          type: string
      required:
      - advocates
      - caseNumber
      - cnr
      - itemNumber
      - petitioner
      - purpose
      - respondent
    ChangePage:
      type: object
      properties:
        cases:
          type: array
          items:
            $ref: '#/components/schemas/Case'
        removedCaseIds:
          type: array
          items:
            type: string
            format: uuid
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - cases
      - cursor
      - hasMore
      - removedCaseIds
    Client:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        mobile:
          type: string
          readOnly: true
        email:
          readOnly: true
          nullable: true
          oneOf:
          - type: string
            format: email
          - type: string
            maxLength: 0
        notes:
          type: string
          readOnly: true
        botOptIn:
          type: boolean
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - botOptIn
      - email
      - id
      - mobile
      - name
      - notes
      - updatedAt
    ClientEditRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 500
        mobile:
          type: string
          minLength: 1
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        notes:
          type: string
          maxLength: 5000
        botOptIn:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
      - mobile
      - name
      - updatedAt
    CodeVerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Court:
      type: object
      properties:
        number:
          type: string
        name:
          type: string
        judge:
          type: string
      required:
      - judge
      - name
      - number
    CourtComplex:
      type: object
      properties:
        name:
          type: string
        establishments:
          type: array
          items:
            $ref: '#/components/schemas/DirectoryEntry'
      required:
      - establishments
      - name
    DateChangeAcknowledgementRequest:
      type: object
      properties:
        dateChangedAt:
          type: string
          format: date-time
      required:
      - dateChangedAt
    DateConflict:
      type: object
      properties:
        caseId:
          type: string
          format: uuid
        cnr:
          type: string
        caseNumber:
          type: string
          readOnly: true
        title:
          type: string
          readOnly: true
        storedStatus:
          enum:
          - pending
          - disposed
          type: string
          description: |-
            * `pending` - Pending
            * `disposed` - Disposed
          x-spec-enum-id: 17337a9c1804e46e
        storedNextHearing:
          type: string
          format: date
          nullable: true
        fileStatus:
          enum:
          - pending
          - disposed
          type: string
          description: |-
            * `pending` - Pending
            * `disposed` - Disposed
          x-spec-enum-id: 17337a9c1804e46e
        fileNextHearing:
          type: string
          format: date
          nullable: true
        hasOtherChanges:
          type: boolean
          description: The case is in `updatedCount` even without `useFileDates`.
      required:
      - caseId
      - caseNumber
      - cnr
      - fileNextHearing
      - fileStatus
      - hasOtherChanges
      - storedNextHearing
      - storedStatus
      - title
    DirectoryEntry:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    FileUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          - degraded
          type: string
          description: |-
            * `ok` - ok
            * `degraded` - degraded
          x-spec-enum-id: b1fe020329707a88
      required:
      - status
    Hearing:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        date:
          type: string
          format: date
          readOnly: true
        judge:
          type: string
          readOnly: true
        business:
          type: string
          readOnly: true
        isBusinessFetched:
          type: boolean
          readOnly: true
        purpose:
          type: string
          readOnly: true
        nextDate:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - business
      - date
      - id
      - isBusinessFetched
      - judge
      - nextDate
      - purpose
    HearingNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        hearingDate:
          type: string
          format: date
          readOnly: true
        text:
          type: string
          readOnly: true
        conflictText:
          type: string
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - conflictText
      - hearingDate
      - id
      - text
      - updatedAt
    ImportRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        dryRun:
          type: boolean
          default: false
          description: Return the counts and change nothing.
        useFileDates:
          type: boolean
          default: false
          description: Apply the file's side of `dateConflicts`.
      required:
      - file
    ImportResult:
      type: object
      properties:
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        dateConflicts:
          type: array
          items:
            $ref: '#/components/schemas/DateConflict'
        rejectedRows:
          type: array
          items:
            $ref: '#/components/schemas/RejectedRow'
      required:
      - createdCount
      - dateConflicts
      - rejectedRows
      - unchangedCount
      - updatedCount
    Judgment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - interim
          - final
          type: string
          description: |-
            * `interim` - Interim
            * `final` - Final
          x-spec-enum-id: e22350fb71c58e08
          readOnly: true
        date:
          type: string
          format: date
          readOnly: true
        title:
          type: string
          readOnly: true
        sourceRef:
          type: string
          readOnly: true
        fileKey:
          type: string
          readOnly: true
          nullable: true
      required:
      - date
      - fileKey
      - id
      - kind
      - sourceRef
      - title
    MessageLog:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        caseId:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          format: uuid
          readOnly: true
        channel:
          enum:
          - sms
          - email
          - whatsapp
          type: string
          description: |-
            * `sms` - Sms
            * `email` - Email
            * `whatsapp` - Whatsapp
          x-spec-enum-id: 9546c7dd37f8fa9a
          readOnly: true
        auto:
          type: boolean
          readOnly: true
        status:
          enum:
          - queued
          - sent
          - failed
          type: string
          description: |-
            * `queued` - Queued
            * `sent` - Sent
            * `failed` - Failed
          x-spec-enum-id: fa21b7a8e05efd93
          readOnly: true
        sentAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - auto
      - caseId
      - channel
      - clientId
      - id
      - sentAt
      - status
    NewMessageRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        channel:
          enum:
          - sms
          - email
          type: string
          description: |-
            * `sms` - sms
            * `email` - email
          x-spec-enum-id: a718e613965537ee
        expectedNextHearing:
          type: string
          format: date
          nullable: true
        expectedText:
          type: string
          minLength: 1
        expectedRecipient:
          type: string
          minLength: 1
      required:
      - channel
      - clientId
      - expectedNextHearing
      - id
    NewShareRequest:
      type: object
      properties:
        kind:
          enum:
          - advocate
          - client_link
          type: string
          description: |-
            * `advocate` - Advocate
            * `client_link` - Client Link
          x-spec-enum-id: 9034a4c946c17fd4
        granteeEmail:
          type: string
          format: email
          nullable: true
          minLength: 1
          maxLength: 254
      required:
      - kind
    NoteEditRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 5000
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
        dismissedConflictText:
          type: string
          nullable: true
      required:
      - text
      - updatedAt
    Notification:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        key:
          type: string
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        hasSound:
          type: boolean
          readOnly: true
        caseId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        date:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - body
      - caseId
      - date
      - hasSound
      - id
      - key
      - title
    NotificationAcknowledgementRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: integer
            maximum: 9223372036854775807
            minimum: 1
            format: int64
          maxItems: 100
      required:
      - ids
    Passkey:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - id
      - lastUsedAt
      - name
    PasskeyRegistrationRequest:
      type: object
      properties:
        credential:
          $ref: '#/components/schemas/RegistrationCredentialRequest'
        name:
          type: string
          minLength: 1
          default: Passkey
          maxLength: 100
      required:
      - credential
    PasskeyVerificationRequest:
      type: object
      properties:
        credential:
          $ref: '#/components/schemas/AuthenticationCredentialRequest'
      required:
      - credential
    PreviewHearing:
      type: object
      properties:
        date:
          type: string
          format: date
          readOnly: true
        judge:
          type: string
          readOnly: true
        business:
          type: string
          readOnly: true
        purpose:
          type: string
          readOnly: true
        nextDate:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - business
      - date
      - judge
      - nextDate
      - purpose
    PreviewOrder:
      type: object
      properties:
        kind:
          enum:
          - interim
          - final
          type: string
          description: |-
            * `interim` - Interim
            * `final` - Final
          x-spec-enum-id: e22350fb71c58e08
          readOnly: true
        date:
          type: string
          format: date
          readOnly: true
        title:
          type: string
          readOnly: true
        sourceRef:
          type: string
          readOnly: true
      required:
      - date
      - kind
      - sourceRef
      - title
    PushTokenRequest:
      type: object
      properties:
        pushToken:
          type: string
          nullable: true
          maxLength: 4096
      required:
      - pushToken
    RegistrationCredentialRequest:
      type: object
      properties:
        id:
          type: string
        response:
          $ref: '#/components/schemas/AttestationRequest'
      required:
      - id
      - response
    RejectedRow:
      type: object
      properties:
        row:
          type: integer
        sheet:
          type: string
        value:
          type: string
          readOnly: true
        reason:
          type: string
      required:
      - reason
      - row
      - sheet
      - value
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    Share:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        caseId:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - advocate
          - client_link
          type: string
          description: |-
            * `advocate` - Advocate
            * `client_link` - Client Link
          x-spec-enum-id: 9034a4c946c17fd4
          readOnly: true
        granteeEmail:
          type: string
          format: email
          readOnly: true
          nullable: true
        token:
          type: string
          readOnly: true
          nullable: true
        url:
          type: string
          nullable: true
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        revoked:
          type: boolean
          readOnly: true
      required:
      - caseId
      - createdAt
      - granteeEmail
      - id
      - kind
      - revoked
      - token
      - url
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        name:
          type: string
          maxLength: 100
        digestTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        calendarSync:
          type: boolean
        autoSmsEnabled:
          type: boolean
          readOnly: true
          title: Automated SMS enabled
        autoSmsRequested:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        capabilities:
          allOf:
          - $ref: '#/components/schemas/Capabilities'
          readOnly: true
      required:
      - autoSmsEnabled
      - autoSmsRequested
      - capabilities
      - createdAt
      - email
      - id
    UserRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        digestTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        calendarSync:
          type: boolean
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request failed. `fields` is present for a validation error.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
