openapi: 3.0.3
info:
  title: Fovea API
  version: 1.0.0
paths:
  /appointments:
    get:
      operationId: listAppointments
      description: Earliest first for a `date` or the upcoming `period`, otherwise
        latest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: All that overlap that date in the practice time zone, in one
          page.
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
        description: For a patient, their own by default.
      - in: query
        name: period
        schema:
          enum:
          - upcoming
          - past
          type: string
          x-spec-enum-id: c7c05d5a0e6c24a9
          minLength: 1
        description: |-
          Upcoming is booked or checked in, and not yet over.

          * `upcoming` - upcoming
          * `past` - past
      tags:
      - appointments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppointmentPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createAppointment
      description: 'Refusals are 409: `slot_taken`, `patient_overlap`, `booking_limit`,
        `patient_archived`, `outside_hours`.'
      tags:
      - appointments
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAppointmentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}:
    get:
      operationId: getAppointment
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateAppointment
      description: |-
        Sets `status`, or moves the appointment and keeps whichever of `startAt` and `optometristId` is omitted.

        Refusals are 409: those of a booking, `cutoff_passed` and `invalid_status`.
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAppointmentChangeRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/candidates:
    get:
      operationId: listReassignmentCandidates
      description: The other optometrists who offer the appointment's service, and
        whether each is free at its time.
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - slots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CandidateList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/confirmation:
    put:
      operationId: confirmAttendance
      description: 'Refusals are 409: `invalid_status`, `appointment_moved`, `confirmation_unavailable`.'
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: clearConfirmation
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/code:
    post:
      operationId: requestCode
      description: Emails an eight-digit code, whether or not the address has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '202':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/password:
    post:
      operationId: setPassword
      description: Creates the account, or resets its password and ends its sessions.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPasswordRequest'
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
  /auth/password/change:
    post:
      operationId: changePassword
      description: Also ends the account's other sessions.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/revocations:
    post:
      operationId: revokeSession
      description: Completes a sign-out that was made offline, after which the app
        no longer has the token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevocationRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/signin:
    post:
      operationId: signIn
      description: A route that needs no session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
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
  /auth/signout:
    post:
      operationId: signOut
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: verifyPassword
      description: Checks the caller's password, to unlock the staff app.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordVerificationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /dependants:
    post:
      operationId: addDependant
      description: |-
        Creates a record for a child under 18. Refusals are 409: `dependant_limit` and `duplicate_dependant`.

        A guardian with no record and no dependant left gets 403, so that a revoked one needs a new invite.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDependantRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dependant'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /duplicates:
    get:
      operationId: listDuplicates
      description: For each name and date of birth, the first record that repeats
        an older one. Ordered by name.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DuplicatePage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /exams:
    get:
      operationId: listExams
      description: One patient's exams, latest first, including those entered in error.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exams
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExamPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createExam
      description: A measurement that is left out is null. A cylinder is in minus
        form.
      tags:
      - exams
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewExamRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExamDetails'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /exams/{examId}:
    get:
      operationId: getExam
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: examId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exams
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExamDetails'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /exams/{examId}/entered-in-error:
    post:
      operationId: markExamInError
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: examId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exams
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExamDetails'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /exams/{examId}/prescription-preview:
    get:
      operationId: getPrescriptionPreview
      description: What the caller would issue from this exam, and what is missing
        for it.
      parameters:
      - in: path
        name: examId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - prescriptions
      - exams
      - practice
      - optometrists
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrescriptionPreview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /exams/{examId}/versions:
    post:
      operationId: correctExam
      description: The body replaces every measurement. An old `baseVersion` gives
        409 `stale_version`.
      parameters:
      - in: path
        name: examId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exams
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExamCorrectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExamDetails'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /exports:
    post:
      operationId: requestExport
      description: Starts an export of the practice, which replaces the previous one.
        A repeat returns the one being built.
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /exports/{exportId}/file:
    get:
      operationId: getExportFile
      description: 404 unless the export is ready and has not expired.
      parameters:
      - in: path
        name: exportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /exports/latest:
    get:
      operationId: getLatestExport
      description: '`export` is null if the caller has requested none, or if it has
        expired.'
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LatestExport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /guardianships/{guardianshipId}:
    delete:
      operationId: revokeGuardianship
      description: Staff can revoke any link, and a guardian their own.
      parameters:
      - in: path
        name: guardianshipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /guardianships/{guardianshipId}/care-access:
    put:
      operationId: setCareAccess
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: guardianshipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CareAccessRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /guardianships/{guardianshipId}/renewal:
    post:
      operationId: renewGuardianship
      description: Continues the link past the 18th birthday. One that had ended resumes
        without care access.
      parameters:
      - in: path
        name: guardianshipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: getHealth
      description: 'Answers 503 only without the database: the API keeps working while
        Redis is down.'
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /history:
    get:
      operationId: listHistoryEntries
      description: One patient's entries, latest first. Only staff get those entered
        in error.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
        description: For a patient, their own by default.
      tags:
      - history
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryEntryPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createHistoryEntry
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - history
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewHistoryEntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /history/{entryId}/entered-in-error:
    post:
      operationId: markHistoryEntryInError
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - history
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /imports:
    get:
      operationId: listImports
      description: The confirmed imports, latest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      tags:
      - imports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientImportPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createImport
      description: Takes a CSV or XLSX file of up to 100,000 rows and 20 MB, uncompressed.
        No patient is written yet.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /imports/{importId}:
    get:
      operationId: getImport
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientImport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: discardImport
      description: Deletes an upload that has not been confirmed.
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /imports/{importId}/confirmation:
    post:
      operationId: confirmImport
      description: Imports the new rows in the background. Duplicate and invalid rows
        are left out.
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportOptionsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientImport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /imports/{importId}/errors:
    get:
      operationId: listImportErrors
      description: Every error under the latest options, in the order of the file.
        Only until the import is confirmed.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,9}$
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RowErrorPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /imports/{importId}/options:
    put:
      operationId: setImportOptions
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportOptionsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /invitations:
    get:
      operationId: getInvitationSummary
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - invitations
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationSummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: sendInvitations
      description: Emails an invite to each patient who has an address and no account,
        and has not been sent one this way.
      tags:
      - invitations
      security:
      - tokenAuth: []
      responses:
        '202':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: cancelInvitations
      description: Stops the waiting emails and revokes every emailed code that is
        unused.
      tags:
      - invitations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /invites:
    get:
      operationId: listInvites
      description: Pending invites, newest first, except those emailed in bulk. Only
        admins get staff invites.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      tags:
      - invites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createInvite
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewInviteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /invites/{inviteId}:
    delete:
      operationId: revokeInvite
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /invites/preview:
    post:
      operationId: previewInvite
      description: Names the record that redeeming this body would link. A wrong date
        of birth counts as in a redemption.
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedemptionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /invites/redeem:
    post:
      operationId: redeemInvite
      description: A valid code that needs a name or date of birth gives 400 `details_required`,
        with those in `fields`.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedemptionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getMe
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updatePreferences
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPreferencesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteAccount
      description: Deletes the login and its link to the practice, which keeps its
        records.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /messages:
    get:
      operationId: listMessages
      description: A patient's inbox, or for an admin the practice's sent messages.
        Newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
        description: Whose inbox; by default the caller's own.
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: sendMessage
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /messages/{messageId}:
    get:
      operationId: getMessage
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
        description: Whose inbox; by default the caller's own.
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /messages/{messageId}/read:
    post:
      operationId: markMessageRead
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
        description: Whose inbox; by default the caller's own.
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /messages/audience:
    get:
      operationId: getAudience
      description: Who would get a broadcast that is sent now.
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Audience'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /messages/email-quota:
    get:
      operationId: getEmailQuota
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailQuota'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /messages/unread-count:
    get:
      operationId: getUnreadCount
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
        description: Whose inbox; by default the caller's own.
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /notifications:
    get:
      operationId: getNotificationState
      description: The pushes sent since this session began, and a local reminder
        for each upcoming appointment.
      tags:
      - notifications
      - appointments
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationState'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /optometrists:
    get:
      operationId: listOptometrists
      description: All profiles in one page. Patients get only the active ones.
      tags:
      - optometrists
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OptometristPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createOptometrist
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - optometrists
      - slots
      - staff
      - invites
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewOptometristRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Optometrist'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /optometrists/{optometristId}:
    patch:
      operationId: updateOptometrist
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - optometrists
      - slots
      - staff
      - invites
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOptometristValuesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Optometrist'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /optometrists/{optometristId}/affected-appointments:
    get:
      operationId: listAffectedAppointments
      description: The booked future visits that fall in time off or outside the weekly
        hours, earliest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - availability
      - appointments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CountedAppointmentPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /optometrists/{optometristId}/availability:
    get:
      operationId: getAvailability
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - availability
      - appointments
      - optometrists
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Availability'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /optometrists/{optometristId}/hours:
    put:
      operationId: replaceWeeklyHours
      description: Moves and cancels no appointment. Overwriting a change since `baseWeeklyHours`
        is 409 `stale_version`.
      parameters:
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - availability
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeeklyHoursRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AvailabilityEffects'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /optometrists/{optometristId}/photo:
    put:
      operationId: setOptometristPhoto
      description: Takes a JPEG, PNG or WebP image of up to 10 MB and 50 megapixels.
      parameters:
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - optometrists
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeOptometristPhoto
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - optometrists
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /optometrists/{optometristId}/photo/{photoId}:
    get:
      operationId: getOptometristPhoto
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - optometrists
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /optometrists/{optometristId}/reassignment:
    post:
      operationId: reassignUpcomingAppointments
      description: Gives each upcoming visit to a colleague who is free at its time.
        The other visits stay as they are.
      parameters:
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      - slots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reassignment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /optometrists/{optometristId}/time-off:
    post:
      operationId: createTimeOff
      description: Moves and cancels no appointment. An overlap with other time off
        is 409 `time_off_overlap`.
      parameters:
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - availability
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTimeOffRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedTimeOff'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /optometrists/{optometristId}/time-off/{timeOffId}:
    patch:
      operationId: updateTimeOff
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: timeOffId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - availability
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTimeOffValuesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedTimeOff'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteTimeOff
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: timeOffId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - availability
      - slots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AvailabilityEffects'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /optometrists/{optometristId}/upcoming-appointments:
    get:
      operationId: listUpcomingAppointments
      description: The visits that keep the optometrist from being deactivated, earliest
        first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: path
        name: optometristId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CountedAppointmentPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /overview:
    get:
      operationId: getOverview
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: query
        name: period
        schema:
          enum:
          - past
          - upcoming
          type: string
          x-spec-enum-id: c7c05d5a0e6c24a9
          minLength: 1
        description: |-
          Eight weeks that end, or start, with the current one.

          * `past` - past
          * `upcoming` - upcoming
        required: true
      tags:
      - appointments
      - availability
      - exams
      - optometrists
      - patients
      - plans
      - recalls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Overview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /patients:
    get:
      operationId: listPatients
      description: '`q` holds the starts of words of the name, a date of birth, or
        both.'
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
          default: false
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientSummaryPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createPatient
      description: The name and date of birth of an existing record give 409 `duplicate_patient`,
        unless `allowDuplicate`.
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPatientRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /patients/{patientId}:
    get:
      operationId: getPatient
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientDetails'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updatePatient
      description: A patient can change only their own `email` and `phone`.
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPatientChangesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/audit:
    get:
      operationId: listAuditEntries
      description: Latest first, with the entries of merged duplicates. It also answers
        for a patient who has been deleted.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - audit
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuditEntryPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/deletion:
    post:
      operationId: deletePatient
      description: '`confirmedName` must be the patient''s name, in any case and with
        or without accents.'
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      - appointments
      - slots
      - invites
      - exports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatientDeletionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/duplicates/{duplicateId}:
    get:
      operationId: compareDuplicates
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: duplicateId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      - appointments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comparison'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: dismissDuplicate
      description: Marks the two as different people. Neither record changes.
      parameters:
      - in: path
        name: duplicateId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/duplicates/{duplicateId}/merge:
    post:
      operationId: mergePatients
      description: Moves everything to `patientId` and deletes `duplicateId`. Overlapping
        visits give 409 `patient_overlap`.
      parameters:
      - in: path
        name: duplicateId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      - appointments
      - history
      - exams
      - plans
      - prescriptions
      - messages
      - invites
      - recalls
      - waitlist
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MergeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/export:
    get:
      operationId: getRecordExport
      description: A FHIR R4 bundle. Only staff get draft plans, exam notes and what
        was entered in error.
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/fhir+json:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/next-exam:
    get:
      operationId: getNextExam
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recalls
      - appointments
      - exams
      - patients
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NextExam'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    put:
      operationId: setNextExam
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recalls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NextExamChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NextExam'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/record:
    get:
      operationId: getPatientRecord
      description: The trends cover the latest 40 exams. Nothing that was entered
        in error is included.
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      - history
      - exams
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientRecord'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /plans:
    get:
      operationId: listPlans
      description: One patient's plans, open ones first. A patient gets the latest
        version that is not a draft.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
        description: For a patient, their own by default.
      tags:
      - plans
      - appointments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    put:
      operationId: savePlan
      description: Adds a version with the whole content. An old `baseVersion` gives
        409 `stale_version`.
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanSaveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetails'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /plans/{planId}:
    get:
      operationId: getPlan
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetails'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /plans/{planId}/entered-in-error:
    post:
      operationId: markPlanInError
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetails'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /practice:
    get:
      operationId: getPractice
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - practice
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Practice'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updatePractice
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - practice
      - me
      - slots
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPracticeValuesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Practice'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deletePractice
      description: Refused once the practice has a patient.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /practice/setup:
    get:
      operationId: getSetupProgress
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - services
      - optometrists
      - availability
      - invites
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SetupProgress'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /practices:
    post:
      operationId: createPractice
      description: Makes the caller the new practice's admin and owner.
      tags:
      - practice
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPracticeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Practice'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /prescriptions:
    get:
      operationId: listPrescriptions
      description: One patient's prescriptions, latest first. Only staff get those
        entered in error.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
        description: For a patient, their own by default.
      tags:
      - prescriptions
      - exams
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrescriptionPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: issuePrescription
      description: Copies the exam's refraction. An old `examVersion` or `supersedesId`
        gives 409 `stale_version`.
      tags:
      - prescriptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPrescriptionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prescription'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /prescriptions/{prescriptionId}:
    get:
      operationId: getPrescription
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: prescriptionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - prescriptions
      - exams
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prescription'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /prescriptions/{prescriptionId}/entered-in-error:
    post:
      operationId: markPrescriptionInError
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: prescriptionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - prescriptions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prescription'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /prescriptions/{prescriptionId}/pdf:
    get:
      operationId: getPrescriptionPdf
      description: The document says so when the prescription is expired, superseded
        or entered in error.
      parameters:
      - in: path
        name: prescriptionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - prescriptions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /recalls:
    get:
      operationId: listRecalls
      description: Those due in the next 30 days or, with `overdue`, before today.
        The dates nearest to today come first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: query
        name: overdue
        schema:
          type: boolean
          default: false
      tags:
      - recalls
      - appointments
      - exams
      - patients
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecallPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /recalls/{recallId}/dismissal:
    post:
      operationId: dismissRecall
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: recallId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recalls
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /recalls/due-visit:
    get:
      operationId: getDueVisit
      description: It gives no cause, so a guardian who may not read the patient's
        care gets it too.
      parameters:
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
        description: The caller's own by default.
      tags:
      - recalls
      - appointments
      - exams
      - patients
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DueVisit'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /schedule:
    get:
      operationId: getSchedule
      description: 'Working time and time off on one date: every optometrist''s for
        an admin, their own for an optometrist.'
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      tags:
      - availability
      - optometrists
      - practice
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /schedule/week:
    get:
      operationId: getScheduleWeek
      description: The dates, among the seven from `startDate`, on which the caller's
        schedule has a visit.
      parameters:
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - appointments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleWeek'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /services:
    get:
      operationId: listServices
      description: All services in one page. Patients get only the active ones.
      tags:
      - services
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServicePage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createService
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - services
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewServiceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /services/{serviceId}:
    patch:
      operationId: updateService
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - services
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedServiceValuesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /slots:
    get:
      operationId: listSlots
      description: The open slots of one date in the practice time zone.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: excludeAppointmentId
        schema:
          type: string
          format: uuid
        description: The appointment being moved. It blocks no slot and keeps its
          service and length.
      - in: query
        name: findFirstOpenDate
        schema:
          type: boolean
          default: false
        description: List the first date from `date` on that has a slot, if there
          is one within 90 days. The search starts today if `date` is past or cannot
          be booked yet.
      - in: query
        name: optometristId
        schema:
          type: string
          format: uuid
        description: Omit it for any optometrist.
      - in: query
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - slots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /slots/days:
    get:
      operationId: listSlotDays
      description: The dates that have an open slot.
      parameters:
      - in: query
        name: excludeAppointmentId
        schema:
          type: string
          format: uuid
        description: The appointment being moved. It blocks no slot and keeps its
          service and length.
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: optometristId
        schema:
          type: string
          format: uuid
        description: Omit it for any optometrist.
      - in: query
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      tags:
      - slots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotDays'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /slots/next:
    get:
      operationId: listNextOpenings
      description: Each optometrist's first open slot within 90 days.
      parameters:
      - in: query
        name: excludeAppointmentId
        schema:
          type: string
          format: uuid
        description: The appointment being moved. It blocks no slot and keeps its
          service and length.
      - in: query
        name: fromDate
        schema:
          type: string
          format: date
        description: Today by default.
      - in: query
        name: optometristId
        schema:
          type: string
          format: uuid
        description: Omit it for any optometrist.
      - in: query
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - slots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NextOpenings'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /staff:
    get:
      operationId: listStaff
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      tags:
      - staff
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMemberPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /staff/{memberId}:
    delete:
      operationId: removeStaffMember
      description: Ends their sessions and revokes the invites that they created.
        Only the owner removes an admin.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      - optometrists
      - invites
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /staff/{memberId}/ownership:
    post:
      operationId: transferOwnership
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMember'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /staff/{memberId}/role:
    put:
      operationId: changeStaffRole
      description: Only the owner demotes an admin.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffRoleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMember'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /unsubscribe/{token}:
    get:
      operationId: getUnsubscribePage
      description: A route that needs no session.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - unsubscribe
      responses:
        '200':
          content:
            text/html:
              schema:
                type: string
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: unsubscribe
      description: Also the one-click target of RFC 8058. The body is ignored.
      parameters:
      - in: query
        name: subscribe
        schema:
          type: boolean
          default: false
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - unsubscribe
      responses:
        '200':
          content:
            text/html:
              schema:
                type: string
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /waitlist:
    get:
      operationId: listWaitlistEntries
      description: Who is waiting, longest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
        description: For a patient, their own by default.
      tags:
      - waitlist
      - appointments
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WaitlistEntryPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: joinWaitlist
      description: |-
        A repeat for the same appointment, or the same service without one, updates that entry.

        Refusals are 409: `cutoff_passed`, `invalid_status`, `patient_archived`, `limit_reached`.
      tags:
      - waitlist
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewWaitlistEntryRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WaitlistEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /waitlist/{entryId}:
    delete:
      operationId: leaveWaitlist
      description: A route that needs a session. `access` holds the role check of
        each HTTP method; an unlisted one is refused.
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - waitlist
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /waitlist/offers/{offerId}:
    delete:
      operationId: declineOffer
      description: The patient stays on the waitlist.
      parameters:
      - in: path
        name: offerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - waitlist
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /waitlist/offers/{offerId}/acceptance:
    post:
      operationId: acceptOffer
      description: 'Moves the entry''s appointment, or books one. Refusals are 409:
        those of a move, and `offer_expired`.'
      parameters:
      - in: path
        name: offerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - waitlist
      - appointments
      - slots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Account:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
      required:
      - email
      - id
    Appointment:
      type: object
      description: Describes the result of `format_appointments`.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        patientPhone:
          type: string
          description: Left out for patients.
        guardianContact:
          allOf:
          - $ref: '#/components/schemas/GuardianContact'
          nullable: true
          description: Null in a 201 response.
        optometristId:
          type: string
          format: uuid
        optometristName:
          type: string
        serviceId:
          type: string
          format: uuid
        serviceName:
          type: string
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        status:
          enum:
          - booked
          - checked_in
          - completed
          - cancelled
          - no_show
          type: string
          description: |-
            * `booked` - booked
            * `checked_in` - checked_in
            * `completed` - completed
            * `cancelled` - cancelled
            * `no_show` - no_show
          x-spec-enum-id: 76e45ba57169b425
        reason:
          type: string
          description: Empty for a guardian without care access, unless they booked
            the visit.
        reminderSentAt:
          type: string
          format: date-time
          nullable: true
        confirmedAt:
          type: string
          format: date-time
          nullable: true
          description: When the patient said that they will attend.
        revision:
          type: integer
          description: Incremented by each move, reassignment and cancellation.
        noticeStatus:
          enum:
          - unread
          - read
          - null
          type: string
          x-spec-enum-id: 6a477a3ec9e04fa3
          nullable: true
          description: |-
            Whether the patient has read about the latest change, if staff moved or cancelled the appointment.

            * `unread` - unread
            * `read` - read
        updatedAt:
          type: string
          format: date-time
        canCancel:
          type: boolean
        canConfirm:
          type: boolean
        canReschedule:
          type: boolean
        nextStatuses:
          type: array
          items:
            enum:
            - booked
            - checked_in
            - completed
            - cancelled
            - no_show
            type: string
            description: |-
              * `booked` - booked
              * `checked_in` - checked_in
              * `completed` - completed
              * `cancelled` - cancelled
              * `no_show` - no_show
            x-spec-enum-id: 76e45ba57169b425
          description: The statuses that the caller may set now.
      required:
      - canCancel
      - canConfirm
      - canReschedule
      - confirmedAt
      - endAt
      - id
      - nextStatuses
      - noticeStatus
      - optometristId
      - optometristName
      - patientId
      - patientName
      - reason
      - reminderSentAt
      - revision
      - serviceId
      - serviceName
      - startAt
      - status
      - updatedAt
    AppointmentPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Audience:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        recipientCount:
          type: integer
        accountCount:
          type: integer
          description: The recipients with an account or a guardian.
      required:
      - accountCount
      - recipientCount
    AuditEntry:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: integer
        actorName:
          type: string
        action:
          type: string
        subject:
          type: string
        description:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - action
      - actorName
      - createdAt
      - description
      - id
      - subject
    AuditEntryPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Availability:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        optometristName:
          type: string
        weeklyHours:
          type: array
          items:
            $ref: '#/components/schemas/HoursRange'
        timeOff:
          type: array
          items:
            $ref: '#/components/schemas/UpcomingTimeOff'
          description: The periods that have not ended, earliest first.
        outsideHoursCount:
          type: integer
          description: The affected visits that overlap no time off.
      required:
      - optometristName
      - outsideHoursCount
      - timeOff
      - weeklyHours
    AvailabilityEffects:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        openSlots:
          allOf:
          - $ref: '#/components/schemas/SlotPreview'
          nullable: true
          description: Null if the optometrist cannot be booked.
        affectedAppointments:
          allOf:
          - $ref: '#/components/schemas/CountedAppointmentPage'
          description: The first page of `listAffectedAppointments`.
      required:
      - affectedAppointments
      - openSlots
    Candidate:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        optometristId:
          type: string
          format: uuid
        optometristName:
          type: string
        state:
          enum:
          - free
          - outside_hours
          - busy
          type: string
          description: |-
            * `free` - free
            * `outside_hours` - outside_hours
            * `busy` - busy
          x-spec-enum-id: f330a8cdfde07811
      required:
      - optometristId
      - optometristName
      - state
    CandidateList:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Candidate'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    CareAccessRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        canReadCare:
          type: boolean
      required:
      - canReadCare
    CodeRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    ColumnMapping:
      type: object
      description: |-
        The zero-based column index of each field.

        With `fullName`, the three name parts are not read. `otherPhone` is read where `phone` is empty.
      properties:
        fullName:
          type: integer
          minimum: 0
          nullable: true
        firstName:
          type: integer
          minimum: 0
          nullable: true
        middleName:
          type: integer
          minimum: 0
          nullable: true
        lastName:
          type: integer
          minimum: 0
          nullable: true
        dateOfBirth:
          type: integer
          minimum: 0
          nullable: true
        email:
          type: integer
          minimum: 0
          nullable: true
        phone:
          type: integer
          minimum: 0
          nullable: true
        otherPhone:
          type: integer
          minimum: 0
          nullable: true
        deathDate:
          type: integer
          minimum: 0
          nullable: true
        archived:
          type: integer
          minimum: 0
          nullable: true
        status:
          type: integer
          minimum: 0
          nullable: true
      required:
      - archived
      - dateOfBirth
      - deathDate
      - email
      - firstName
      - fullName
      - lastName
      - middleName
      - otherPhone
      - phone
      - status
    ColumnMappingRequest:
      type: object
      description: |-
        The zero-based column index of each field.

        With `fullName`, the three name parts are not read. `otherPhone` is read where `phone` is empty.
      properties:
        fullName:
          type: integer
          minimum: 0
          nullable: true
        firstName:
          type: integer
          minimum: 0
          nullable: true
        middleName:
          type: integer
          minimum: 0
          nullable: true
        lastName:
          type: integer
          minimum: 0
          nullable: true
        dateOfBirth:
          type: integer
          minimum: 0
          nullable: true
        email:
          type: integer
          minimum: 0
          nullable: true
        phone:
          type: integer
          minimum: 0
          nullable: true
        otherPhone:
          type: integer
          minimum: 0
          nullable: true
        deathDate:
          type: integer
          minimum: 0
          nullable: true
        archived:
          type: integer
          minimum: 0
          nullable: true
        status:
          type: integer
          minimum: 0
          nullable: true
      required:
      - archived
      - dateOfBirth
      - deathDate
      - email
      - firstName
      - fullName
      - lastName
      - middleName
      - otherPhone
      - phone
      - status
    Comparison:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        record:
          $ref: '#/components/schemas/RecordSummary'
        duplicate:
          $ref: '#/components/schemas/RecordSummary'
      required:
      - duplicate
      - record
    ConfirmationRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        startAt:
          type: string
          format: date-time
          description: The start that the caller saw.
      required:
      - startAt
    CountedAppointmentPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        next:
          type: string
          nullable: true
        count:
          type: integer
          description: Across all pages.
      required:
      - count
      - next
      - results
    DateExample:
      type: object
      description: A two-digit year is given as 20YY.
      properties:
        rowNumber:
          type: integer
        text:
          type: string
        dayFirst:
          type: string
          format: date
          nullable: true
        monthFirst:
          type: string
          format: date
          nullable: true
      required:
      - dayFirst
      - monthFirst
      - rowNumber
      - text
    Dependant:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        guardianshipId:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        fullName:
          type: string
        dateOfBirth:
          type: string
          format: date
        canReadCare:
          type: boolean
        endsOn:
          type: string
          format: date
          nullable: true
          description: 'The first date without access. Null: until revoked.'
      required:
      - canReadCare
      - dateOfBirth
      - endsOn
      - fullName
      - guardianshipId
      - patientId
    DueVisit:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        dueDate:
          type: string
          format: date
          nullable: true
          description: Null unless the patient should book now.
      required:
      - dueDate
    Duplicate:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        dateOfBirth:
          type: string
          format: date
        email:
          type: string
        phone:
          type: string
        archived:
          type: boolean
        originalId:
          type: string
          format: uuid
          description: The older record with this name and date of birth.
      required:
      - archived
      - dateOfBirth
      - email
      - fullName
      - id
      - originalId
      - phone
    DuplicatePage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Duplicate'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    EmailQuota:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        dailyLimit:
          type: integer
        remainingCount:
          type: integer
        waitingCount:
          type: integer
          description: Queued emails that do not fit into today's quota.
      required:
      - dailyLimit
      - remainingCount
      - waitingCount
    Exam:
      type: object
      description: An exam with the measurements of its current version.
      properties:
        version:
          type: integer
        od:
          $ref: '#/components/schemas/ExamEye'
        os:
          $ref: '#/components/schemas/ExamEye'
        iopOd:
          type: integer
          nullable: true
        iopOs:
          type: integer
          nullable: true
        pupillaryDistance:
          type: number
          format: double
          nullable: true
        notes:
          type: string
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        appointmentId:
          type: string
          format: uuid
          nullable: true
        examDate:
          type: string
          format: date
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
        enteredInErrorAt:
          type: string
          format: date-time
          nullable: true
        enteredInErrorBy:
          type: string
      required:
      - appointmentId
      - authorName
      - createdAt
      - enteredInErrorAt
      - enteredInErrorBy
      - examDate
      - id
      - iopOd
      - iopOs
      - notes
      - od
      - os
      - patientId
      - pupillaryDistance
      - version
    ExamCorrectionRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        od:
          $ref: '#/components/schemas/ExamEyeValuesRequest'
        os:
          $ref: '#/components/schemas/ExamEyeValuesRequest'
        iopOd:
          type: integer
          maximum: 80
          minimum: 1
          nullable: true
        iopOs:
          type: integer
          maximum: 80
          minimum: 1
          nullable: true
        pupillaryDistance:
          type: number
          format: double
          maximum: 80.0
          minimum: 40.0
          nullable: true
          description: A multiple of 0.5.
        notes:
          type: string
          maxLength: 4000
        baseVersion:
          type: integer
          maximum: 1000000
          minimum: 1
          description: The version that the correction started from.
      required:
      - baseVersion
    ExamDetails:
      type: object
      description: An exam with the measurements of its current version.
      properties:
        version:
          type: integer
        od:
          $ref: '#/components/schemas/ExamEye'
        os:
          $ref: '#/components/schemas/ExamEye'
        iopOd:
          type: integer
          nullable: true
        iopOs:
          type: integer
          nullable: true
        pupillaryDistance:
          type: number
          format: double
          nullable: true
        notes:
          type: string
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        appointmentId:
          type: string
          format: uuid
          nullable: true
        examDate:
          type: string
          format: date
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
        enteredInErrorAt:
          type: string
          format: date-time
          nullable: true
        enteredInErrorBy:
          type: string
        patientName:
          type: string
        versions:
          type: array
          items:
            $ref: '#/components/schemas/ExamVersion'
          description: Newest first, including the current version.
      required:
      - appointmentId
      - authorName
      - createdAt
      - enteredInErrorAt
      - enteredInErrorBy
      - examDate
      - id
      - iopOd
      - iopOs
      - notes
      - od
      - os
      - patientId
      - patientName
      - pupillaryDistance
      - version
      - versions
    ExamEye:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        sphere:
          type: number
          format: double
          nullable: true
        cylinder:
          type: number
          format: double
          nullable: true
        axis:
          type: integer
          nullable: true
        add:
          type: number
          format: double
          nullable: true
        prism:
          type: number
          format: double
          nullable: true
        prismBase:
          enum:
          - up
          - down
          - in
          - out
          - null
          type: string
          description: |-
            * `up` - up
            * `down` - down
            * `in` - in
            * `out` - out
          x-spec-enum-id: 794a18e6aa042043
          nullable: true
        acuity:
          type: string
          nullable: true
      required:
      - acuity
      - add
      - axis
      - cylinder
      - prism
      - prismBase
      - sphere
    ExamEyeValuesRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        sphere:
          type: number
          format: double
          maximum: 20.0
          minimum: -20.0
          nullable: true
          description: A multiple of 0.25.
        cylinder:
          type: number
          format: double
          maximum: 0.0
          minimum: -10.0
          nullable: true
          description: A multiple of 0.25.
        axis:
          type: integer
          maximum: 180
          minimum: 0
          nullable: true
        add:
          type: number
          format: double
          maximum: 5.0
          minimum: 0.25
          nullable: true
          description: A multiple of 0.25.
        prism:
          type: number
          format: double
          maximum: 20.0
          minimum: 0.25
          nullable: true
          description: A multiple of 0.25.
        prismBase:
          enum:
          - up
          - down
          - in
          - out
          - null
          type: string
          description: |-
            * `up` - up
            * `down` - down
            * `in` - in
            * `out` - out
          x-spec-enum-id: 794a18e6aa042043
          nullable: true
        acuity:
          type: string
          nullable: true
          minLength: 1
          maxLength: 20
    ExamPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Exam'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ExamVersion:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        version:
          type: integer
        od:
          $ref: '#/components/schemas/ExamEye'
        os:
          $ref: '#/components/schemas/ExamEye'
        iopOd:
          type: integer
          nullable: true
        iopOs:
          type: integer
          nullable: true
        pupillaryDistance:
          type: number
          format: double
          nullable: true
        notes:
          type: string
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - authorName
      - createdAt
      - iopOd
      - iopOs
      - notes
      - od
      - os
      - pupillaryDistance
      - version
    Export:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - building
          - ready
          - failed
          - withdrawn
          type: string
          x-spec-enum-id: 80299d4118b635a0
          description: |-
            `withdrawn`: a patient has been deleted since.

            * `building` - building
            * `ready` - ready
            * `failed` - failed
            * `withdrawn` - withdrawn
        sizeBytes:
          type: integer
          nullable: true
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
      - createdAt
      - expiresAt
      - id
      - sizeBytes
      - status
    EyeRefraction:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        sphere:
          type: number
          format: double
          nullable: true
        cylinder:
          type: number
          format: double
          nullable: true
        axis:
          type: integer
          nullable: true
        add:
          type: number
          format: double
          nullable: true
        prism:
          type: number
          format: double
          nullable: true
        prismBase:
          enum:
          - up
          - down
          - in
          - out
          - null
          type: string
          description: |-
            * `up` - up
            * `down` - down
            * `in` - in
            * `out` - out
          x-spec-enum-id: 794a18e6aa042043
          nullable: true
      required:
      - add
      - axis
      - cylinder
      - prism
      - prismBase
      - sphere
    Figures:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        visitCount:
          type: integer
          description: Booked, checked-in and completed visits.
        noShowRate:
          type: number
          format: double
          nullable: true
          description: No-shows over no-shows and arrivals, 0 to 1.
        bookedShare:
          type: number
          format: double
          nullable: true
          description: The time of uncancelled appointments over weekly hours minus
            time off, 0 to 1.
        recallsDueCount:
          type: integer
          description: By due date, if the patient is neither booked nor seen.
      required:
      - bookedShare
      - noShowRate
      - recallsDueCount
      - visitCount
    FollowUp:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        visit:
          allOf:
          - $ref: '#/components/schemas/FollowUpVisit'
          nullable: true
        bookingOpensOn:
          type: string
          format: date
          nullable: true
          description: Set while the caller cannot book that date.
      required:
      - bookingOpensOn
      - visit
    FollowUpVisit:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        startAt:
          type: string
          format: date-time
        status:
          enum:
          - booked
          - checked_in
          - completed
          - cancelled
          - no_show
          type: string
          description: |-
            * `booked` - booked
            * `checked_in` - checked_in
            * `completed` - completed
            * `cancelled` - cancelled
            * `no_show` - no_show
          x-spec-enum-id: 76e45ba57169b425
      required:
      - id
      - startAt
      - status
    GuardianContact:
      type: object
      description: A guardian to call, for a patient whose record has no phone number.
        Only staff get it.
      properties:
        name:
          type: string
        phone:
          type: string
      required:
      - name
      - phone
    Guardianship:
      type: object
      description: Describes the result of `format_guardianship`.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        guardianName:
          type: string
        guardianEmail:
          type: string
        guardianPhone:
          type: string
        canReadCare:
          type: boolean
        endsOn:
          type: string
          format: date
          nullable: true
          description: 'The first date without access. Null: until revoked.'
        hasEnded:
          type: boolean
        canRenew:
          type: boolean
        sharesEmail:
          type: boolean
          description: Revoking also removes the guardian's address from the record.
      required:
      - canReadCare
      - canRenew
      - endsOn
      - guardianEmail
      - guardianName
      - guardianPhone
      - hasEnded
      - id
      - patientId
      - patientName
      - sharesEmail
    Health:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        database:
          type: boolean
        redis:
          type: boolean
      required:
      - database
      - redis
    HistoryEntry:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - condition
          - surgery
          - medication
          - allergy
          - family
          type: string
          description: |-
            * `condition` - condition
            * `surgery` - surgery
            * `medication` - medication
            * `allergy` - allergy
            * `family` - family
          x-spec-enum-id: 9ec74a444e441ce2
        text:
          type: string
        patientId:
          type: string
          format: uuid
        recordedAt:
          type: string
          format: date
        authorName:
          type: string
          description: Left out for patients.
        enteredInErrorAt:
          type: string
          format: date-time
          nullable: true
          description: Left out for patients.
        enteredInErrorBy:
          type: string
          description: Left out for patients.
      required:
      - id
      - kind
      - patientId
      - recordedAt
      - text
    HistoryEntryPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntry'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    HistoryHighlight:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - condition
          - surgery
          - medication
          - allergy
          - family
          type: string
          description: |-
            * `condition` - condition
            * `surgery` - surgery
            * `medication` - medication
            * `allergy` - allergy
            * `family` - family
          x-spec-enum-id: 9ec74a444e441ce2
        text:
          type: string
      required:
      - id
      - kind
      - text
    HoursRange:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Monday.
        start:
          type: string
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
        end:
          type: string
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
      required:
      - end
      - start
      - weekday
    HoursRangeRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Monday.
        start:
          type: string
          minLength: 1
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
        end:
          type: string
          minLength: 1
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
      required:
      - end
      - start
      - weekday
    ImportColumn:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        index:
          type: integer
        letter:
          type: string
        header:
          type: string
        example:
          type: string
      required:
      - example
      - header
      - index
      - letter
    ImportOptions:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        columns:
          $ref: '#/components/schemas/ColumnMapping'
        dateOrder:
          enum:
          - day_first
          - month_first
          - null
          type: string
          description: |-
            * `day_first` - day_first
            * `month_first` - month_first
          x-spec-enum-id: 9ea3c6229542c1c6
          nullable: true
        century:
          enum:
          - 1900
          - 2000
          - null
          type: integer
          description: |-
            * `1900` - 1900
            * `2000` - 2000
          x-spec-enum-id: f3ddc81facca1382
          nullable: true
        codePage:
          enum:
          - cp1252
          - cp1250
          - cp1254
          - cp1251
          - mac-roman
          - null
          type: string
          x-spec-enum-id: fb2ae536ad67bd43
          nullable: true
          description: |-
            Ignored for Unicode.

            * `cp1252` - cp1252
            * `cp1250` - cp1250
            * `cp1254` - cp1254
            * `cp1251` - cp1251
            * `mac-roman` - mac-roman
      required:
      - century
      - columns
      - dateOrder
    ImportOptionsRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        columns:
          $ref: '#/components/schemas/ColumnMappingRequest'
        dateOrder:
          enum:
          - day_first
          - month_first
          - null
          type: string
          description: |-
            * `day_first` - day_first
            * `month_first` - month_first
          x-spec-enum-id: 9ea3c6229542c1c6
          nullable: true
        century:
          enum:
          - 1900
          - 2000
          - null
          type: integer
          description: |-
            * `1900` - 1900
            * `2000` - 2000
          x-spec-enum-id: f3ddc81facca1382
          nullable: true
        codePage:
          enum:
          - cp1252
          - cp1250
          - cp1254
          - cp1251
          - mac-roman
          - null
          type: string
          x-spec-enum-id: fb2ae536ad67bd43
          nullable: true
          description: |-
            Ignored for Unicode.

            * `cp1252` - cp1252
            * `cp1250` - cp1250
            * `cp1254` - cp1254
            * `cp1251` - cp1251
            * `mac-roman` - mac-roman
      required:
      - century
      - columns
      - dateOrder
    ImportPreview:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        newCount:
          type: integer
        duplicateCount:
          type: integer
        invalidCount:
          type: integer
        id:
          type: string
          format: uuid
        fileName:
          type: string
        rowCount:
          type: integer
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        options:
          $ref: '#/components/schemas/ImportOptions'
        missingFields:
          type: array
          items:
            enum:
            - name
            - date_of_birth
            type: string
            description: |-
              * `name` - name
              * `date_of_birth` - date_of_birth
            x-spec-enum-id: 0b6bbd6be60b77b3
        dateOrder:
          type: string
          nullable: true
          description: The chosen order, or the only possible one.
        orderExample:
          allOf:
          - $ref: '#/components/schemas/DateExample'
          nullable: true
          description: A date that both orders can read.
        centuryExample:
          allOf:
          - $ref: '#/components/schemas/DateExample'
          nullable: true
          description: A date that fits both centuries.
        nameExample:
          allOf:
          - $ref: '#/components/schemas/NameExample'
          nullable: true
          description: A name whose letters depend on the code page.
        isComplete:
          type: boolean
          description: False while a column, a date choice or the code page is missing.
        firstRows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
        firstErrors:
          type: array
          items:
            $ref: '#/components/schemas/RowError'
        errorCount:
          type: integer
      required:
      - centuryExample
      - columns
      - dateOrder
      - duplicateCount
      - errorCount
      - fileName
      - firstErrors
      - firstRows
      - id
      - invalidCount
      - isComplete
      - missingFields
      - nameExample
      - newCount
      - options
      - orderExample
      - rowCount
    ImportRow:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        rowNumber:
          type: integer
        fullName:
          type: string
        dateOfBirth:
          type: string
          format: date
        email:
          type: string
        phone:
          type: string
        archived:
          type: boolean
        outcome:
          enum:
          - new
          - duplicate
          type: string
          description: |-
            * `new` - new
            * `duplicate` - duplicate
          x-spec-enum-id: 475e5a25ec72b206
      required:
      - archived
      - dateOfBirth
      - email
      - fullName
      - outcome
      - phone
      - rowNumber
    InvitationSummary:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        uninvitedCount:
          type: integer
          description: Current patients with an address and no account.
        waitingCount:
          type: integer
        sentCount:
          type: integer
        openCodeCount:
          type: integer
          description: Emailed codes that can still be used.
        dailyLimit:
          type: integer
        remainingTodayCount:
          type: integer
      required:
      - dailyLimit
      - openCodeCount
      - remainingTodayCount
      - sentCount
      - uninvitedCount
      - waitingCount
    Invite:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        role:
          enum:
          - admin
          - optometrist
          - patient
          type: string
          description: |-
            * `admin` - admin
            * `optometrist` - optometrist
            * `patient` - patient
          x-spec-enum-id: c039f7a6b76b171d
        targetId:
          type: string
          format: uuid
          nullable: true
        targetName:
          type: string
          nullable: true
        forGuardian:
          type: boolean
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
      - forGuardian
      - id
      - role
      - targetId
      - targetName
    InvitePage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    InvitePreview:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        targetName:
          type: string
          nullable: true
        forGuardian:
          type: boolean
      required:
      - forGuardian
      - targetName
    LatestExport:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        export:
          allOf:
          - $ref: '#/components/schemas/Export'
          nullable: true
      required:
      - export
    LocalReminder:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          description: Also the id of the server's push for this reminder.
        appointmentId:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        fireAt:
          type: string
          format: date-time
          description: May be in the past.
      required:
      - appointmentId
      - fireAt
      - id
      - patientId
    Me:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        sessionId:
          type: string
          description: Can revoke the caller's token, but cannot authenticate.
        account:
          $ref: '#/components/schemas/Account'
        member:
          allOf:
          - $ref: '#/components/schemas/Member'
          nullable: true
        practice:
          allOf:
          - $ref: '#/components/schemas/Practice'
          nullable: true
        dependants:
          type: array
          items:
            $ref: '#/components/schemas/Dependant'
      required:
      - account
      - dependants
      - member
      - practice
      - sessionId
    Member:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - admin
          - optometrist
          - patient
          type: string
          description: |-
            * `admin` - admin
            * `optometrist` - optometrist
            * `patient` - patient
          x-spec-enum-id: c039f7a6b76b171d
        isOwner:
          type: boolean
        patientId:
          type: string
          format: uuid
          nullable: true
        optometristId:
          type: string
          format: uuid
          nullable: true
        pushEnabled:
          type: boolean
        emailEnabled:
          type: boolean
        guardianPhone:
          type: string
      required:
      - emailEnabled
      - guardianPhone
      - id
      - isOwner
      - optometristId
      - patientId
      - pushEnabled
      - role
    MergeRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        fieldsFromDuplicate:
          type: array
          items:
            enum:
            - fullName
            - email
            - phone
            - archived
            type: string
            description: |-
              * `fullName` - fullName
              * `email` - email
              * `phone` - phone
              * `archived` - archived
            x-spec-enum-id: aceb5b9637fa8187
          description: The details to take from the duplicate. The others stay as
            they are.
      required:
      - fieldsFromDuplicate
    Message:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          description: '`message` if an admin wrote it; otherwise the kind of automatic
            notice.'
        recipientPatientId:
          type: string
          format: uuid
          nullable: true
          description: 'Null: everyone.'
        appointmentId:
          type: string
          format: uuid
          nullable: true
        subject:
          type: string
        body:
          type: string
        sentAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
          description: Only in a patient's inbox.
        delivery:
          allOf:
          - $ref: '#/components/schemas/MessageDelivery'
          description: Only for admins.
      required:
      - appointmentId
      - body
      - id
      - kind
      - recipientPatientId
      - sentAt
      - subject
    MessageDelivery:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        recipientName:
          type: string
          nullable: true
        senderName:
          type: string
        recipientCount:
          type: integer
        readCount:
          type: integer
      required:
      - readCount
      - recipientCount
      - recipientName
      - senderName
    MessagePage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    NameExample:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        rowNumber:
          type: integer
        readings:
          type: array
          items:
            $ref: '#/components/schemas/NameReading'
      required:
      - readings
      - rowNumber
    NameReading:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        codePage:
          enum:
          - cp1252
          - cp1250
          - cp1254
          - cp1251
          - mac-roman
          type: string
          description: |-
            * `cp1252` - cp1252
            * `cp1250` - cp1250
            * `cp1254` - cp1254
            * `cp1251` - cp1251
            * `mac-roman` - mac-roman
          x-spec-enum-id: fb2ae536ad67bd43
        text:
          type: string
      required:
      - codePage
      - text
    NewAppointmentRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        startAt:
          type: string
          format: date-time
        optometristId:
          type: string
          format: uuid
          nullable: true
          description: Null means any optometrist.
        allowOutsideHours:
          type: boolean
          description: Has an effect only for staff.
        serviceId:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
          description: For a patient, their own by default.
        reason:
          type: string
          maxLength: 500
      required:
      - serviceId
      - startAt
    NewDependantRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        fullName:
          type: string
          minLength: 1
          maxLength: 150
        dateOfBirth:
          type: string
          format: date
        phone:
          type: string
      required:
      - dateOfBirth
      - fullName
    NewExamRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        od:
          $ref: '#/components/schemas/ExamEyeValuesRequest'
        os:
          $ref: '#/components/schemas/ExamEyeValuesRequest'
        iopOd:
          type: integer
          maximum: 80
          minimum: 1
          nullable: true
        iopOs:
          type: integer
          maximum: 80
          minimum: 1
          nullable: true
        pupillaryDistance:
          type: number
          format: double
          maximum: 80.0
          minimum: 40.0
          nullable: true
          description: A multiple of 0.5.
        notes:
          type: string
          maxLength: 4000
        patientId:
          type: string
          format: uuid
        appointmentId:
          type: string
          format: uuid
          nullable: true
        examDate:
          type: string
          format: date
          description: Today in the practice time zone by default.
        nextExamDate:
          type: string
          format: date
          nullable: true
          description: Null for no recall. If left out, the patient’s date is kept.
      required:
      - patientId
    NewHistoryEntryRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        patientId:
          type: string
          format: uuid
        kind:
          enum:
          - condition
          - surgery
          - medication
          - allergy
          - family
          type: string
          description: |-
            * `condition` - condition
            * `surgery` - surgery
            * `medication` - medication
            * `allergy` - allergy
            * `family` - family
          x-spec-enum-id: 9ec74a444e441ce2
        text:
          type: string
          minLength: 1
          maxLength: 500
        recordedAt:
          type: string
          format: date
          description: Today in the practice time zone by default.
      required:
      - kind
      - patientId
      - text
    NewInviteRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        role:
          enum:
          - admin
          - optometrist
          - patient
          type: string
          description: |-
            * `admin` - admin
            * `optometrist` - optometrist
            * `patient` - patient
          x-spec-enum-id: c039f7a6b76b171d
        targetId:
          type: string
          format: uuid
          nullable: true
          description: An existing patient record or optometrist profile.
        forGuardian:
          type: boolean
          description: Invites a guardian of the patient `targetId`.
      required:
      - role
    NewMessageRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        recipientPatientId:
          type: string
          format: uuid
          nullable: true
          description: Null sends a broadcast.
        subject:
          type: string
          minLength: 1
          maxLength: 80
        body:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - body
      - recipientPatientId
      - subject
    NewOptometristRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        displayName:
          type: string
          minLength: 1
          maxLength: 100
        specialties:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 12
        yearsExperience:
          type: integer
          maximum: 60
          minimum: 0
        bio:
          type: string
          maxLength: 1000
        licenseNumber:
          type: string
          maxLength: 40
        serviceIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        active:
          type: boolean
        isMe:
          type: boolean
          description: Links the calling admin to this profile, or unlinks.
      required:
      - displayName
    NewPasswordRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 8
        password:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - code
      - email
      - password
    NewPatientRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        fullName:
          type: string
          minLength: 1
          maxLength: 150
        dateOfBirth:
          type: string
          format: date
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
        allowDuplicate:
          type: boolean
          default: false
      required:
      - dateOfBirth
      - fullName
    NewPracticeRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        name:
          type: string
          minLength: 1
          maxLength: 100
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        phone:
          type: string
        address:
          type: string
          maxLength: 300
        reminderLeadHours:
          type: integer
          maximum: 72
          minimum: 1
        cancelCutoffHours:
          type: integer
          maximum: 72
          minimum: 0
      required:
      - name
      - timeZone
    NewPrescriptionRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        examId:
          type: string
          format: uuid
        examVersion:
          type: integer
          maximum: 1000000
          minimum: 1
          description: The version of the exam that the prescriber saw.
        supersedesId:
          type: string
          format: uuid
          nullable: true
          description: The exam's latest prescription, if it has one.
        expiresOn:
          type: string
          format: date
        remarks:
          type: string
          maxLength: 300
      required:
      - examId
      - examVersion
      - expiresOn
    NewServiceRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        name:
          type: string
          minLength: 1
          maxLength: 60
        durationMin:
          type: integer
          multipleOf: 5
          maximum: 180
          minimum: 10
        active:
          type: boolean
      required:
      - durationMin
      - name
    NewTimeOffRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
          description: 'Exclusive: a whole day ends at the next midnight.'
        note:
          type: string
          description: Never shown to patients.
          maxLength: 200
      required:
      - endAt
      - startAt
    NewWaitlistEntryRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        appointmentId:
          type: string
          format: uuid
          description: The visit for which an earlier time is sought.
        serviceId:
          type: string
          format: uuid
          description: The service, for a patient without a booking.
        patientId:
          type: string
          format: uuid
          description: With `serviceId`. The caller's own by default.
        fromDate:
          type: string
          format: date
          description: With `serviceId`. The first date that suits.
        optometristId:
          type: string
          format: uuid
          nullable: true
          description: Null means any optometrist.
    NextExam:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        dueDate:
          type: string
          format: date
          nullable: true
        state:
          enum:
          - none
          - scheduled
          - due
          - overdue
          - booked
          - seen
          - dismissed
          type: string
          description: |-
            * `none` - none
            * `scheduled` - scheduled
            * `due` - due
            * `overdue` - overdue
            * `booked` - booked
            * `seen` - seen
            * `dismissed` - dismissed
          x-spec-enum-id: 218785c64605c935
        needsDate:
          type: boolean
          description: Whether completing a visit today should propose a new date.
      required:
      - dueDate
      - needsDate
      - state
    NextExamChangeRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        dueDate:
          type: string
          format: date
          nullable: true
          description: Null for no recall.
        appointmentId:
          type: string
          format: uuid
          description: The visit at which the date was chosen.
      required:
      - dueDate
    NextOpenings:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        openings:
          type: array
          items:
            $ref: '#/components/schemas/Opening'
          description: Earliest first. An optometrist without an opening is left out.
        bookingOpensOn:
          type: string
          format: date
          nullable: true
          description: Set when `fromDate` cannot be booked yet.
      required:
      - bookingOpensOn
      - openings
    NotificationState:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        pushes:
          type: array
          items:
            $ref: '#/components/schemas/Push'
        reminders:
          type: array
          items:
            $ref: '#/components/schemas/LocalReminder'
      required:
      - pushes
      - reminders
    Obstacle:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        code:
          enum:
          - exam_in_error
          - exam_too_old
          - no_refraction
          - no_license_number
          - no_practice_address
          - no_practice_phone
          type: string
          description: |-
            * `exam_in_error` - exam_in_error
            * `exam_too_old` - exam_too_old
            * `no_refraction` - no_refraction
            * `no_license_number` - no_license_number
            * `no_practice_address` - no_practice_address
            * `no_practice_phone` - no_practice_phone
          x-spec-enum-id: 636338d4c17bf21f
        message:
          type: string
      required:
      - code
      - message
    Opening:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        optometristId:
          type: string
          format: uuid
        startAt:
          type: string
          format: date-time
      required:
      - optometristId
      - startAt
    Optometrist:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        specialties:
          type: array
          items:
            type: string
        yearsExperience:
          type: integer
        bio:
          type: string
        licenseNumber:
          type: string
        serviceIds:
          type: array
          items:
            type: string
            format: uuid
        active:
          type: boolean
        photoId:
          type: string
          format: uuid
          nullable: true
        hasAccount:
          type: boolean
      required:
      - active
      - bio
      - displayName
      - hasAccount
      - id
      - licenseNumber
      - photoId
      - serviceIds
      - specialties
      - yearsExperience
    OptometristPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Optometrist'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    OptometristSeries:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        total:
          $ref: '#/components/schemas/Figures'
        weeks:
          type: array
          items:
            $ref: '#/components/schemas/Figures'
          description: In the order of `weekStarts`.
        id:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - id
      - total
      - weeks
    Overview:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        weekStarts:
          type: array
          items:
            type: string
            format: date
          description: Mondays in the practice time zone.
        practice:
          $ref: '#/components/schemas/Series'
        optometrists:
          type: array
          items:
            $ref: '#/components/schemas/OptometristSeries'
      required:
      - optometrists
      - practice
      - weekStarts
    PasswordChangeRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - currentPassword
      - newPassword
    PasswordVerificationRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    PatchedAppointmentChangeRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        startAt:
          type: string
          format: date-time
        optometristId:
          type: string
          format: uuid
          nullable: true
          description: Null means any optometrist.
        allowOutsideHours:
          type: boolean
          description: Has an effect only for staff.
        status:
          enum:
          - booked
          - checked_in
          - completed
          - cancelled
          - no_show
          type: string
          description: |-
            * `booked` - booked
            * `checked_in` - checked_in
            * `completed` - completed
            * `cancelled` - cancelled
            * `no_show` - no_show
          x-spec-enum-id: 76e45ba57169b425
    PatchedOptometristValuesRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 100
        specialties:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 12
        yearsExperience:
          type: integer
          maximum: 60
          minimum: 0
        bio:
          type: string
          maxLength: 1000
        licenseNumber:
          type: string
          maxLength: 40
        serviceIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        active:
          type: boolean
        isMe:
          type: boolean
          description: Links the calling admin to this profile, or unlinks.
    PatchedPatientChangesRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        fullName:
          type: string
          minLength: 1
          maxLength: 150
        dateOfBirth:
          type: string
          format: date
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
        archived:
          type: boolean
    PatchedPracticeValuesRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        phone:
          type: string
        address:
          type: string
          maxLength: 300
        reminderLeadHours:
          type: integer
          maximum: 72
          minimum: 1
        cancelCutoffHours:
          type: integer
          maximum: 72
          minimum: 0
    PatchedPreferencesRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        pushEnabled:
          type: boolean
        emailEnabled:
          type: boolean
        guardianPhone:
          type: string
          description: Staff call it if the caller has no patient record.
    PatchedServiceValuesRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        durationMin:
          type: integer
          multipleOf: 5
          maximum: 180
          minimum: 10
        active:
          type: boolean
    PatchedTimeOffValuesRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
          description: 'Exclusive: a whole day ends at the next midnight.'
        note:
          type: string
          description: Never shown to patients.
          maxLength: 200
    Patient:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        dateOfBirth:
          type: string
          format: date
        email:
          type: string
        phone:
          type: string
        archived:
          type: boolean
        createdAt:
          type: string
          format: date-time
        hasAccount:
          type: boolean
          readOnly: true
      required:
      - archived
      - createdAt
      - dateOfBirth
      - email
      - fullName
      - hasAccount
      - id
      - phone
    PatientDeletionRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        confirmedName:
          type: string
          minLength: 1
          maxLength: 150
      required:
      - confirmedName
    PatientDetails:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        dateOfBirth:
          type: string
          format: date
        email:
          type: string
        phone:
          type: string
        archived:
          type: boolean
        createdAt:
          type: string
          format: date-time
        hasAccount:
          type: boolean
          readOnly: true
        hasCareGuardian:
          type: boolean
          description: Only for staff.
      required:
      - archived
      - createdAt
      - dateOfBirth
      - email
      - fullName
      - hasAccount
      - id
      - phone
    PatientImport:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        newCount:
          type: integer
        duplicateCount:
          type: integer
        invalidCount:
          type: integer
        id:
          type: string
          format: uuid
        fileName:
          type: string
        status:
          enum:
          - draft
          - running
          - completed
          - failed
          type: string
          description: |-
            * `draft` - draft
            * `running` - running
            * `completed` - completed
            * `failed` - failed
          x-spec-enum-id: f049fe5ac3b93e2b
        progress:
          type: number
          format: double
          description: From 0 to 1.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - duplicateCount
      - fileName
      - id
      - invalidCount
      - newCount
      - progress
      - status
    PatientImportPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatientImport'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PatientRecord:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        patient:
          $ref: '#/components/schemas/Patient'
        duplicateId:
          type: string
          format: uuid
          nullable: true
          description: A record with the same name and date of birth.
        highlights:
          type: array
          items:
            $ref: '#/components/schemas/HistoryHighlight'
          description: Every allergy, then the family history.
        guardianships:
          type: array
          items:
            $ref: '#/components/schemas/Guardianship'
          description: Links to guardians and to dependants.
        latestRefraction:
          allOf:
          - $ref: '#/components/schemas/Exam'
          nullable: true
        pressureTrend:
          type: array
          items:
            $ref: '#/components/schemas/TrendPoint'
        sphericalEquivalentTrend:
          type: array
          items:
            $ref: '#/components/schemas/TrendPoint'
      required:
      - duplicateId
      - guardianships
      - highlights
      - latestRefraction
      - patient
      - pressureTrend
      - sphericalEquivalentTrend
    PatientSummary:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        dateOfBirth:
          type: string
          format: date
        email:
          type: string
        phone:
          type: string
        archived:
          type: boolean
      required:
      - archived
      - dateOfBirth
      - email
      - fullName
      - id
      - phone
    PatientSummaryPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatientSummary'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Photo:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        photoId:
          type: string
          format: uuid
      required:
      - photoId
    Plan:
      type: object
      description: What a patient gets. It has no version number, since a gap in the
        numbers would reveal a draft.
      properties:
        title:
          type: string
        diagnosis:
          type: string
        goals:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/PlanItem'
        status:
          enum:
          - draft
          - active
          - completed
          type: string
          description: |-
            * `draft` - draft
            * `active` - active
            * `completed` - completed
          x-spec-enum-id: f32ba3b9bb312b33
        followUpDate:
          type: string
          format: date
          nullable: true
        optometristId:
          type: string
          format: uuid
          description: Who saved this version.
        optometristName:
          type: string
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        version:
          type: integer
          description: Left out for patients.
        publishedVersion:
          type: integer
          nullable: true
          description: Left out for patients.
        enteredInErrorAt:
          type: string
          format: date-time
          nullable: true
          description: Left out for patients.
        enteredInErrorBy:
          type: string
          description: Left out for patients.
        followUp:
          $ref: '#/components/schemas/FollowUp'
      required:
      - diagnosis
      - followUp
      - followUpDate
      - goals
      - id
      - items
      - optometristId
      - optometristName
      - patientId
      - status
      - title
      - updatedAt
    PlanDetails:
      type: object
      description: What a patient gets. It has no version number, since a gap in the
        numbers would reveal a draft.
      properties:
        title:
          type: string
        diagnosis:
          type: string
        goals:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/PlanItem'
        status:
          enum:
          - draft
          - active
          - completed
          type: string
          description: |-
            * `draft` - draft
            * `active` - active
            * `completed` - completed
          x-spec-enum-id: f32ba3b9bb312b33
        followUpDate:
          type: string
          format: date
          nullable: true
        optometristId:
          type: string
          format: uuid
          description: Who saved this version.
        optometristName:
          type: string
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        version:
          type: integer
          description: Left out for patients.
        publishedVersion:
          type: integer
          nullable: true
          description: Left out for patients.
        enteredInErrorAt:
          type: string
          format: date-time
          nullable: true
          description: Left out for patients.
        enteredInErrorBy:
          type: string
          description: Left out for patients.
        patientName:
          type: string
        versions:
          type: array
          items:
            $ref: '#/components/schemas/PlanVersion'
          description: Newest first, including the current version.
      required:
      - diagnosis
      - followUpDate
      - goals
      - id
      - items
      - optometristId
      - optometristName
      - patientId
      - patientName
      - status
      - title
      - updatedAt
      - versions
    PlanItem:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        dueDate:
          type: string
          format: date
          nullable: true
        done:
          type: boolean
      required:
      - done
      - dueDate
      - id
      - text
    PlanItemValuesRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Send an existing item's id back unchanged.
        text:
          type: string
          minLength: 1
          maxLength: 300
        dueDate:
          type: string
          format: date
          nullable: true
        done:
          type: boolean
      required:
      - text
    PlanPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PlanSaveRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry has no second effect.
        patientId:
          type: string
          format: uuid
        planId:
          type: string
          format: uuid
          description: Left out for a new plan, which takes `id` as its own.
        baseVersion:
          type: integer
          maximum: 1000000
          minimum: 1
          description: The version that was edited.
        title:
          type: string
          minLength: 1
          maxLength: 120
        diagnosis:
          type: string
          maxLength: 1000
        goals:
          type: string
          maxLength: 1000
        items:
          type: array
          items:
            $ref: '#/components/schemas/PlanItemValuesRequest'
          maxItems: 30
        status:
          enum:
          - draft
          - active
          - completed
          type: string
          description: |-
            * `draft` - draft
            * `active` - active
            * `completed` - completed
          x-spec-enum-id: f32ba3b9bb312b33
        followUpDate:
          type: string
          format: date
          nullable: true
      required:
      - patientId
      - status
      - title
    PlanVersion:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        title:
          type: string
        diagnosis:
          type: string
        goals:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/PlanItem'
        status:
          enum:
          - draft
          - active
          - completed
          type: string
          description: |-
            * `draft` - draft
            * `active` - active
            * `completed` - completed
          x-spec-enum-id: f32ba3b9bb312b33
        followUpDate:
          type: string
          format: date
          nullable: true
        optometristId:
          type: string
          format: uuid
          description: Who saved this version.
        optometristName:
          type: string
        updatedAt:
          type: string
          format: date-time
        version:
          type: integer
      required:
      - diagnosis
      - followUpDate
      - goals
      - items
      - optometristId
      - optometristName
      - status
      - title
      - updatedAt
      - version
    Practice:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timeZone:
          type: string
        phone:
          type: string
        address:
          type: string
        reminderLeadHours:
          type: integer
        cancelCutoffHours:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - address
      - cancelCutoffHours
      - createdAt
      - id
      - name
      - phone
      - reminderLeadHours
      - timeZone
    Prescription:
      type: object
      description: Needs `today` in its context.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        status:
          enum:
          - valid
          - expired
          - superseded
          - entered_in_error
          type: string
          description: |-
            * `valid` - valid
            * `expired` - expired
            * `superseded` - superseded
            * `entered_in_error` - entered_in_error
          x-spec-enum-id: 0152b51c7bbd661f
          readOnly: true
        od:
          $ref: '#/components/schemas/EyeRefraction'
        os:
          $ref: '#/components/schemas/EyeRefraction'
        pupillaryDistance:
          type: number
          format: double
          nullable: true
        remarks:
          type: string
        examDate:
          type: string
          format: date
        issuedOn:
          type: string
          format: date
        expiresOn:
          type: string
          format: date
        supersededOn:
          type: string
          format: date
          nullable: true
        prescriberName:
          type: string
        licenseNumber:
          type: string
        examId:
          type: string
          format: uuid
          description: Left out for patients.
        examCorrected:
          type: boolean
          description: Left out for patients.
        enteredInErrorAt:
          type: string
          format: date-time
          nullable: true
          description: Left out for patients.
        enteredInErrorBy:
          type: string
          description: Left out for patients.
      required:
      - examDate
      - expiresOn
      - id
      - issuedOn
      - licenseNumber
      - od
      - os
      - patientId
      - patientName
      - prescriberName
      - pupillaryDistance
      - remarks
      - status
      - supersededOn
    PrescriptionPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Prescription'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PrescriptionPreview:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        examDate:
          type: string
          format: date
        examVersion:
          type: integer
        od:
          $ref: '#/components/schemas/EyeRefraction'
        os:
          $ref: '#/components/schemas/EyeRefraction'
        pupillaryDistance:
          type: number
          format: double
          nullable: true
        licenseNumber:
          type: string
        earliestExpiryDate:
          type: string
          format: date
        latestExpiryDate:
          type: string
          format: date
        supersedes:
          allOf:
          - $ref: '#/components/schemas/SupersededPrescription'
          nullable: true
        obstacles:
          type: array
          items:
            $ref: '#/components/schemas/Obstacle'
          description: A prescription can be issued only when this is empty.
      required:
      - earliestExpiryDate
      - examDate
      - examVersion
      - latestExpiryDate
      - licenseNumber
      - obstacles
      - od
      - os
      - patientId
      - patientName
      - pupillaryDistance
      - supersedes
    PreviewDay:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        date:
          type: string
          format: date
        starts:
          type: array
          items:
            type: string
            format: date-time
      required:
      - date
      - starts
    Push:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
        title:
          type: string
        body:
          type: string
        target:
          type: object
          additionalProperties:
            type: string
          description: What a tap opens.
      required:
      - body
      - id
      - target
      - title
    Reassignment:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        reassignedCount:
          type: integer
        hasMore:
          type: boolean
          description: 'The batch was full: repeat the request to continue.'
      required:
      - hasMore
      - reassignedCount
    Recall:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        dueDate:
          type: string
          format: date
        planId:
          type: string
          format: uuid
          nullable: true
          description: The plan to follow up, or null for the next exam.
        optometristId:
          type: string
          format: uuid
          nullable: true
        notifiedAt:
          type: string
          format: date-time
          nullable: true
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        patientPhone:
          type: string
        guardianContact:
          allOf:
          - $ref: '#/components/schemas/GuardianContact'
          nullable: true
      required:
      - dueDate
      - guardianContact
      - id
      - notifiedAt
      - optometristId
      - patientId
      - patientName
      - patientPhone
      - planId
    RecallPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Recall'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    RecordSummary:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        patient:
          $ref: '#/components/schemas/Patient'
        accountEmail:
          type: string
          nullable: true
        guardianEmails:
          type: array
          items:
            type: string
        visitCount:
          type: integer
        upcomingVisitCount:
          type: integer
        lastVisitAt:
          type: string
          format: date-time
          nullable: true
        examCount:
          type: integer
        historyCount:
          type: integer
        planCount:
          type: integer
        prescriptionCount:
          type: integer
      required:
      - accountEmail
      - examCount
      - guardianEmails
      - historyCount
      - lastVisitAt
      - patient
      - planCount
      - prescriptionCount
      - upcomingVisitCount
      - visitCount
    RedemptionRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
        fullName:
          type: string
          maxLength: 150
        dateOfBirth:
          type: string
          format: date
          nullable: true
        forChild:
          type: boolean
          description: '`fullName` and `dateOfBirth` create a record for the caller''s
            child.'
        guardianName:
          type: string
          maxLength: 150
        guardianPhone:
          type: string
          description: Saved together with `guardianName`.
      required:
      - code
    RevocationRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        sessionId:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - sessionId
    RowError:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        rowNumber:
          type: integer
        columnLetter:
          type: string
        header:
          type: string
        message:
          type: string
      required:
      - columnLetter
      - header
      - message
      - rowNumber
    RowErrorPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RowError'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    SavedTimeOff:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        note:
          type: string
        openSlots:
          allOf:
          - $ref: '#/components/schemas/SlotPreview'
          nullable: true
          description: Null if the optometrist cannot be booked.
        affectedAppointments:
          allOf:
          - $ref: '#/components/schemas/CountedAppointmentPage'
          description: The first page of `listAffectedAppointments`.
      required:
      - affectedAppointments
      - endAt
      - id
      - note
      - openSlots
      - startAt
    Schedule:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleColumn'
      required:
      - columns
    ScheduleColumn:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        optometristId:
          type: string
          format: uuid
        optometristName:
          type: string
        active:
          type: boolean
        working:
          type: array
          items:
            $ref: '#/components/schemas/WorkingPeriod'
          description: The weekly hours minus time off, within the date.
        timeOff:
          type: array
          items:
            $ref: '#/components/schemas/TimeOff'
          description: May extend beyond the date.
      required:
      - active
      - optometristId
      - optometristName
      - timeOff
      - working
    ScheduleWeek:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        dates:
          type: array
          items:
            type: string
            format: date
      required:
      - dates
    Series:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        total:
          $ref: '#/components/schemas/Figures'
        weeks:
          type: array
          items:
            $ref: '#/components/schemas/Figures'
          description: In the order of `weekStarts`.
      required:
      - total
      - weeks
    Service:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        durationMin:
          type: integer
        active:
          type: boolean
      required:
      - active
      - durationMin
      - id
      - name
    ServicePage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Service'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Session:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        token:
          type: string
      required:
      - token
    SetupProgress:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        hasService:
          type: boolean
          description: An active service exists.
        optometristId:
          type: string
          format: uuid
          nullable: true
          description: An active profile, if one exists.
        isBookable:
          type: boolean
          description: An active optometrist has hours and offers an active service.
        hasInvitedPatient:
          type: boolean
          description: A patient has an account or a pending invite.
        hasPatients:
          type: boolean
      required:
      - hasInvitedPatient
      - hasPatients
      - hasService
      - isBookable
      - optometristId
    SignInRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    Slot:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
      required:
      - endAt
      - startAt
    SlotDays:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        dates:
          type: array
          items:
            type: string
            format: date
        lastBookableDate:
          type: string
          format: date
          nullable: true
          description: Null for staff, who have no limit.
      required:
      - dates
      - lastBookableDate
    SlotList:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        date:
          type: string
          format: date
          description: The date of `slots`.
        slots:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        cutoffBoundary:
          type: string
          format: date-time
          description: A patient cannot cancel or move a visit that starts at or before
            this instant.
      required:
      - cutoffBoundary
      - date
      - slots
    SlotPreview:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        serviceName:
          type: string
          description: The optometrist's shortest active service.
        durationMin:
          type: integer
        days:
          type: array
          items:
            $ref: '#/components/schemas/PreviewDay'
          description: Seven dates, from today or from the start of the time off.
      required:
      - days
      - durationMin
      - serviceName
    StaffMember:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
          format: email
        role:
          enum:
          - admin
          - optometrist
          type: string
          description: |-
            * `admin` - admin
            * `optometrist` - optometrist
          x-spec-enum-id: cfd56bde971fcd14
        isOwner:
          type: boolean
        optometristId:
          type: string
          format: uuid
          nullable: true
      required:
      - displayName
      - email
      - id
      - isOwner
      - optometristId
      - role
    StaffMemberPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffMember'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    StaffRoleRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        role:
          enum:
          - admin
          - optometrist
          type: string
          description: |-
            * `admin` - admin
            * `optometrist` - optometrist
          x-spec-enum-id: cfd56bde971fcd14
      required:
      - role
    SupersededPrescription:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        issuedOn:
          type: string
          format: date
        expiresOn:
          type: string
          format: date
        remarks:
          type: string
      required:
      - expiresOn
      - id
      - issuedOn
      - remarks
    TimeOff:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        note:
          type: string
      required:
      - endAt
      - id
      - note
      - startAt
    TrendPoint:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        date:
          type: string
          format: date
        od:
          type: number
          format: double
          nullable: true
        os:
          type: number
          format: double
          nullable: true
      required:
      - date
      - od
      - os
    UnreadCount:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        unreadCount:
          type: integer
          maximum: 100
        otherUnreadCount:
          type: integer
          maximum: 100
          description: For the caller's other patients, without broadcasts.
      required:
      - otherUnreadCount
      - unreadCount
    UpcomingTimeOff:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        note:
          type: string
        affectedCount:
          type: integer
          description: The booked visits that overlap it.
      required:
      - affectedCount
      - endAt
      - id
      - note
      - startAt
    UploadRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    WaitlistEntry:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        patientPhone:
          type: string
          description: Left out for patients.
        guardianContact:
          allOf:
          - $ref: '#/components/schemas/GuardianContact'
          nullable: true
        serviceId:
          type: string
          format: uuid
        serviceName:
          type: string
        optometristName:
          type: string
          nullable: true
          description: Null means any optometrist.
        appointmentId:
          type: string
          format: uuid
          nullable: true
        appointmentStartAt:
          type: string
          format: date-time
          nullable: true
        fromDate:
          type: string
          format: date
          nullable: true
        createdAt:
          type: string
          format: date-time
        offers:
          type: array
          items:
            $ref: '#/components/schemas/WaitlistOffer'
      required:
      - appointmentId
      - appointmentStartAt
      - createdAt
      - fromDate
      - id
      - offers
      - optometristName
      - patientId
      - patientName
      - serviceId
      - serviceName
    WaitlistEntryPage:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WaitlistEntry'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    WaitlistOffer:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        id:
          type: string
          format: uuid
        startAt:
          type: string
          format: date-time
        optometristName:
          type: string
        isOpen:
          type: boolean
          description: False once the time is taken.
        isInsideCutoff:
          type: boolean
          description: Whether the patient could not cancel or move it.
      required:
      - id
      - isInsideCutoff
      - isOpen
      - optometristName
      - startAt
    WeeklyHoursRequest:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        weeklyHours:
          type: array
          items:
            $ref: '#/components/schemas/HoursRangeRequest'
          maxItems: 70
        baseWeeklyHours:
          type: array
          items:
            $ref: '#/components/schemas/HoursRangeRequest'
          description: The hours before the edit.
          maxItems: 70
      required:
      - weeklyHours
    WorkingPeriod:
      type: object
      description: Describes one request or response shape. Serializers validate and
        format; they never query or save.
      properties:
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
      required:
      - endAt
      - startAt
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
          description: Written for users.
        fields:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field, keyed by its dotted path.
      required:
      - code
      - message
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
