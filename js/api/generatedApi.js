// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import { baseApi as api } from "./baseApi";
export const addTagTypes = [
    "appointments",
    "slots",
    "auth",
    "me",
    "patients",
    "exams",
    "prescriptions",
    "practice",
    "optometrists",
    "exports",
    "health",
    "history",
    "imports",
    "invitations",
    "invites",
    "messages",
    "notifications",
    "staff",
    "availability",
    "plans",
    "recalls",
    "audit",
    "waitlist",
    "services",
    "unsubscribe",
];
const injectedRtkApi = api
    .enhanceEndpoints({
    addTagTypes,
})
    .injectEndpoints({
    endpoints: (build) => ({
        listAppointments: build.query({
            query: (queryArg) => ({
                url: `/appointments`,
                params: {
                    cursor: queryArg.cursor,
                    date: queryArg.date,
                    patientId: queryArg.patientId,
                    period: queryArg.period,
                },
            }),
            providesTags: ["appointments"],
        }),
        createAppointment: build.mutation({
            query: (queryArg) => ({
                url: `/appointments`,
                method: "POST",
                body: queryArg.newAppointmentRequest,
            }),
            invalidatesTags: ["appointments", "slots"],
        }),
        getAppointment: build.query({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}`,
            }),
            providesTags: ["appointments"],
        }),
        updateAppointment: build.mutation({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}`,
                method: "PATCH",
                body: queryArg.patchedAppointmentChangeRequest,
            }),
            invalidatesTags: ["appointments", "slots"],
        }),
        listReassignmentCandidates: build.query({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/candidates`,
            }),
            providesTags: ["slots"],
        }),
        confirmAttendance: build.mutation({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/confirmation`,
                method: "PUT",
                body: queryArg.confirmationRequest,
            }),
            invalidatesTags: ["appointments"],
        }),
        clearConfirmation: build.mutation({
            query: (queryArg) => ({
                url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/confirmation`,
                method: "DELETE",
            }),
            invalidatesTags: ["appointments"],
        }),
        requestCode: build.mutation({
            query: (queryArg) => ({
                url: `/auth/code`,
                method: "POST",
                body: queryArg.codeRequest,
            }),
            invalidatesTags: ["auth"],
        }),
        setPassword: build.mutation({
            query: (queryArg) => ({
                url: `/auth/password`,
                method: "POST",
                body: queryArg.newPasswordRequest,
            }),
            invalidatesTags: ["auth"],
        }),
        changePassword: build.mutation({
            query: (queryArg) => ({
                url: `/auth/password/change`,
                method: "POST",
                body: queryArg.passwordChangeRequest,
            }),
            invalidatesTags: ["auth"],
        }),
        revokeSession: build.mutation({
            query: (queryArg) => ({
                url: `/auth/revocations`,
                method: "POST",
                body: queryArg.revocationRequest,
            }),
            invalidatesTags: ["auth"],
        }),
        signIn: build.mutation({
            query: (queryArg) => ({
                url: `/auth/signin`,
                method: "POST",
                body: queryArg.signInRequest,
            }),
            invalidatesTags: ["auth"],
        }),
        signOut: build.mutation({
            query: () => ({ url: `/auth/signout`, method: "POST" }),
            invalidatesTags: ["auth"],
        }),
        verifyPassword: build.mutation({
            query: (queryArg) => ({
                url: `/auth/verify`,
                method: "POST",
                body: queryArg.passwordVerificationRequest,
            }),
            invalidatesTags: ["auth"],
        }),
        addDependant: build.mutation({
            query: (queryArg) => ({
                url: `/dependants`,
                method: "POST",
                body: queryArg.newDependantRequest,
            }),
            invalidatesTags: ["me"],
        }),
        listDuplicates: build.query({
            query: (queryArg) => ({
                url: `/duplicates`,
                params: {
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["patients"],
        }),
        listExams: build.query({
            query: (queryArg) => ({
                url: `/exams`,
                params: {
                    cursor: queryArg.cursor,
                    patientId: queryArg.patientId,
                },
            }),
            providesTags: ["exams"],
        }),
        createExam: build.mutation({
            query: (queryArg) => ({
                url: `/exams`,
                method: "POST",
                body: queryArg.newExamRequest,
            }),
            invalidatesTags: ["exams"],
        }),
        getExam: build.query({
            query: (queryArg) => ({
                url: `/exams/${encodeURIComponent(String(queryArg.examId))}`,
            }),
            providesTags: ["exams", "patients"],
        }),
        markExamInError: build.mutation({
            query: (queryArg) => ({
                url: `/exams/${encodeURIComponent(String(queryArg.examId))}/entered-in-error`,
                method: "POST",
            }),
            invalidatesTags: ["exams"],
        }),
        getPrescriptionPreview: build.query({
            query: (queryArg) => ({
                url: `/exams/${encodeURIComponent(String(queryArg.examId))}/prescription-preview`,
            }),
            providesTags: ["prescriptions", "exams", "practice", "optometrists"],
        }),
        correctExam: build.mutation({
            query: (queryArg) => ({
                url: `/exams/${encodeURIComponent(String(queryArg.examId))}/versions`,
                method: "POST",
                body: queryArg.examCorrectionRequest,
            }),
            invalidatesTags: ["exams"],
        }),
        requestExport: build.mutation({
            query: () => ({ url: `/exports`, method: "POST" }),
            invalidatesTags: ["exports"],
        }),
        getExportFile: build.query({
            query: (queryArg) => ({
                url: `/exports/${encodeURIComponent(String(queryArg.exportId))}/file`,
            }),
            providesTags: ["exports"],
        }),
        getLatestExport: build.query({
            query: () => ({ url: `/exports/latest` }),
            providesTags: ["exports"],
        }),
        revokeGuardianship: build.mutation({
            query: (queryArg) => ({
                url: `/guardianships/${encodeURIComponent(String(queryArg.guardianshipId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["patients", "me"],
        }),
        setCareAccess: build.mutation({
            query: (queryArg) => ({
                url: `/guardianships/${encodeURIComponent(String(queryArg.guardianshipId))}/care-access`,
                method: "PUT",
                body: queryArg.careAccessRequest,
            }),
            invalidatesTags: ["patients"],
        }),
        renewGuardianship: build.mutation({
            query: (queryArg) => ({
                url: `/guardianships/${encodeURIComponent(String(queryArg.guardianshipId))}/renewal`,
                method: "POST",
            }),
            invalidatesTags: ["patients"],
        }),
        getHealth: build.query({
            query: () => ({ url: `/health` }),
            providesTags: ["health"],
        }),
        listHistoryEntries: build.query({
            query: (queryArg) => ({
                url: `/history`,
                params: {
                    cursor: queryArg.cursor,
                    patientId: queryArg.patientId,
                },
            }),
            providesTags: ["history"],
        }),
        createHistoryEntry: build.mutation({
            query: (queryArg) => ({
                url: `/history`,
                method: "POST",
                body: queryArg.newHistoryEntryRequest,
            }),
            invalidatesTags: ["history"],
        }),
        markHistoryEntryInError: build.mutation({
            query: (queryArg) => ({
                url: `/history/${encodeURIComponent(String(queryArg.entryId))}/entered-in-error`,
                method: "POST",
            }),
            invalidatesTags: ["history"],
        }),
        listImports: build.query({
            query: (queryArg) => ({
                url: `/imports`,
                params: {
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["imports"],
        }),
        createImport: build.mutation({
            query: (queryArg) => ({
                url: `/imports`,
                method: "POST",
                body: queryArg.uploadRequest,
            }),
            invalidatesTags: ["imports"],
        }),
        getImport: build.query({
            query: (queryArg) => ({
                url: `/imports/${encodeURIComponent(String(queryArg.importId))}`,
            }),
            providesTags: ["imports"],
        }),
        discardImport: build.mutation({
            query: (queryArg) => ({
                url: `/imports/${encodeURIComponent(String(queryArg.importId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["imports"],
        }),
        confirmImport: build.mutation({
            query: (queryArg) => ({
                url: `/imports/${encodeURIComponent(String(queryArg.importId))}/confirmation`,
                method: "POST",
                body: queryArg.importOptionsRequest,
            }),
            invalidatesTags: ["imports"],
        }),
        listImportErrors: build.query({
            query: (queryArg) => ({
                url: `/imports/${encodeURIComponent(String(queryArg.importId))}/errors`,
                params: {
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["imports"],
        }),
        setImportOptions: build.mutation({
            query: (queryArg) => ({
                url: `/imports/${encodeURIComponent(String(queryArg.importId))}/options`,
                method: "PUT",
                body: queryArg.importOptionsRequest,
            }),
            invalidatesTags: ["imports"],
        }),
        getInvitationSummary: build.query({
            query: () => ({ url: `/invitations` }),
            providesTags: ["invitations", "patients"],
        }),
        sendInvitations: build.mutation({
            query: () => ({ url: `/invitations`, method: "POST" }),
            invalidatesTags: ["invitations"],
        }),
        cancelInvitations: build.mutation({
            query: () => ({ url: `/invitations`, method: "DELETE" }),
            invalidatesTags: ["invitations"],
        }),
        listInvites: build.query({
            query: (queryArg) => ({
                url: `/invites`,
                params: {
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["invites"],
        }),
        createInvite: build.mutation({
            query: (queryArg) => ({
                url: `/invites`,
                method: "POST",
                body: queryArg.newInviteRequest,
            }),
            invalidatesTags: ["invites"],
        }),
        revokeInvite: build.mutation({
            query: (queryArg) => ({
                url: `/invites/${encodeURIComponent(String(queryArg.inviteId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["invites"],
        }),
        previewInvite: build.mutation({
            query: (queryArg) => ({
                url: `/invites/preview`,
                method: "POST",
                body: queryArg.redemptionRequest,
            }),
            invalidatesTags: ["invites"],
        }),
        redeemInvite: build.mutation({
            query: (queryArg) => ({
                url: `/invites/redeem`,
                method: "POST",
                body: queryArg.redemptionRequest,
            }),
            invalidatesTags: ["me"],
        }),
        getMe: build.query({
            query: () => ({ url: `/me` }),
            providesTags: ["me"],
        }),
        updatePreferences: build.mutation({
            query: (queryArg) => ({
                url: `/me`,
                method: "PATCH",
                body: queryArg.patchedPreferencesRequest,
            }),
            invalidatesTags: ["me"],
        }),
        deleteAccount: build.mutation({
            query: () => ({ url: `/me`, method: "DELETE" }),
            invalidatesTags: ["auth"],
        }),
        listMessages: build.query({
            query: (queryArg) => ({
                url: `/messages`,
                params: {
                    cursor: queryArg.cursor,
                    patientId: queryArg.patientId,
                },
            }),
            providesTags: ["messages"],
        }),
        sendMessage: build.mutation({
            query: (queryArg) => ({
                url: `/messages`,
                method: "POST",
                body: queryArg.newMessageRequest,
            }),
            invalidatesTags: ["messages"],
        }),
        getMessage: build.query({
            query: (queryArg) => ({
                url: `/messages/${encodeURIComponent(String(queryArg.messageId))}`,
                params: {
                    patientId: queryArg.patientId,
                },
            }),
            providesTags: ["messages"],
        }),
        markMessageRead: build.mutation({
            query: (queryArg) => ({
                url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/read`,
                method: "POST",
                params: {
                    patientId: queryArg.patientId,
                },
            }),
            invalidatesTags: ["messages"],
        }),
        getAudience: build.query({
            query: () => ({ url: `/messages/audience` }),
            providesTags: ["patients"],
        }),
        getEmailQuota: build.query({
            query: () => ({ url: `/messages/email-quota` }),
            providesTags: ["messages"],
        }),
        getUnreadCount: build.query({
            query: (queryArg) => ({
                url: `/messages/unread-count`,
                params: {
                    patientId: queryArg.patientId,
                },
            }),
            providesTags: ["messages"],
        }),
        getNotificationState: build.query({
            query: () => ({ url: `/notifications` }),
            providesTags: ["notifications", "appointments", "me"],
        }),
        listOptometrists: build.query({
            query: () => ({ url: `/optometrists` }),
            providesTags: ["optometrists"],
        }),
        createOptometrist: build.mutation({
            query: (queryArg) => ({
                url: `/optometrists`,
                method: "POST",
                body: queryArg.newOptometristRequest,
            }),
            invalidatesTags: ["optometrists", "slots", "staff", "invites", "me"],
        }),
        updateOptometrist: build.mutation({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}`,
                method: "PATCH",
                body: queryArg.patchedOptometristValuesRequest,
            }),
            invalidatesTags: ["optometrists", "slots", "staff", "invites", "me"],
        }),
        listAffectedAppointments: build.query({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}/affected-appointments`,
                params: {
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["availability", "appointments"],
        }),
        getAvailability: build.query({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}/availability`,
            }),
            providesTags: ["availability", "appointments", "optometrists"],
        }),
        replaceWeeklyHours: build.mutation({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}/hours`,
                method: "PUT",
                body: queryArg.weeklyHoursRequest,
            }),
            invalidatesTags: ["availability", "slots"],
        }),
        setOptometristPhoto: build.mutation({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}/photo`,
                method: "PUT",
                body: queryArg.uploadRequest,
            }),
            invalidatesTags: ["optometrists"],
        }),
        removeOptometristPhoto: build.mutation({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}/photo`,
                method: "DELETE",
            }),
            invalidatesTags: ["optometrists"],
        }),
        getOptometristPhoto: build.query({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}/photo/${encodeURIComponent(String(queryArg.photoId))}`,
            }),
            providesTags: ["optometrists"],
        }),
        reassignUpcomingAppointments: build.mutation({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}/reassignment`,
                method: "POST",
            }),
            invalidatesTags: ["appointments", "slots"],
        }),
        createTimeOff: build.mutation({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}/time-off`,
                method: "POST",
                body: queryArg.newTimeOffRequest,
            }),
            invalidatesTags: ["availability", "slots"],
        }),
        updateTimeOff: build.mutation({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}/time-off/${encodeURIComponent(String(queryArg.timeOffId))}`,
                method: "PATCH",
                body: queryArg.patchedTimeOffValuesRequest,
            }),
            invalidatesTags: ["availability", "slots"],
        }),
        deleteTimeOff: build.mutation({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}/time-off/${encodeURIComponent(String(queryArg.timeOffId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["availability", "slots"],
        }),
        listUpcomingAppointments: build.query({
            query: (queryArg) => ({
                url: `/optometrists/${encodeURIComponent(String(queryArg.optometristId))}/upcoming-appointments`,
                params: {
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["appointments"],
        }),
        getOverview: build.query({
            query: (queryArg) => ({
                url: `/overview`,
                params: {
                    period: queryArg.period,
                },
            }),
            providesTags: [
                "appointments",
                "availability",
                "exams",
                "optometrists",
                "patients",
                "plans",
                "recalls",
            ],
        }),
        listPatients: build.query({
            query: (queryArg) => ({
                url: `/patients`,
                params: {
                    archived: queryArg.archived,
                    cursor: queryArg.cursor,
                    q: queryArg.q,
                },
            }),
            providesTags: ["patients"],
        }),
        createPatient: build.mutation({
            query: (queryArg) => ({
                url: `/patients`,
                method: "POST",
                body: queryArg.newPatientRequest,
            }),
            invalidatesTags: ["patients"],
        }),
        getPatient: build.query({
            query: (queryArg) => ({
                url: `/patients/${encodeURIComponent(String(queryArg.patientId))}`,
            }),
            providesTags: ["patients"],
        }),
        updatePatient: build.mutation({
            query: (queryArg) => ({
                url: `/patients/${encodeURIComponent(String(queryArg.patientId))}`,
                method: "PATCH",
                body: queryArg.patchedPatientChangesRequest,
            }),
            invalidatesTags: ["patients", "appointments"],
        }),
        listAuditEntries: build.query({
            query: (queryArg) => ({
                url: `/patients/${encodeURIComponent(String(queryArg.patientId))}/audit`,
                params: {
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["audit"],
        }),
        deletePatient: build.mutation({
            query: (queryArg) => ({
                url: `/patients/${encodeURIComponent(String(queryArg.patientId))}/deletion`,
                method: "POST",
                body: queryArg.patientDeletionRequest,
            }),
            invalidatesTags: [
                "patients",
                "appointments",
                "slots",
                "invites",
                "exports",
            ],
        }),
        compareDuplicates: build.query({
            query: (queryArg) => ({
                url: `/patients/${encodeURIComponent(String(queryArg.patientId))}/duplicates/${encodeURIComponent(String(queryArg.duplicateId))}`,
            }),
            providesTags: ["patients", "appointments"],
        }),
        dismissDuplicate: build.mutation({
            query: (queryArg) => ({
                url: `/patients/${encodeURIComponent(String(queryArg.patientId))}/duplicates/${encodeURIComponent(String(queryArg.duplicateId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["patients"],
        }),
        mergePatients: build.mutation({
            query: (queryArg) => ({
                url: `/patients/${encodeURIComponent(String(queryArg.patientId))}/duplicates/${encodeURIComponent(String(queryArg.duplicateId))}/merge`,
                method: "POST",
                body: queryArg.mergeRequest,
            }),
            invalidatesTags: [
                "patients",
                "appointments",
                "history",
                "exams",
                "plans",
                "prescriptions",
                "messages",
                "invites",
                "recalls",
                "waitlist",
            ],
        }),
        getRecordExport: build.query({
            query: (queryArg) => ({
                url: `/patients/${encodeURIComponent(String(queryArg.patientId))}/export`,
            }),
            providesTags: ["exports"],
        }),
        getNextExam: build.query({
            query: (queryArg) => ({
                url: `/patients/${encodeURIComponent(String(queryArg.patientId))}/next-exam`,
            }),
            providesTags: ["recalls", "appointments", "exams", "patients", "plans"],
        }),
        setNextExam: build.mutation({
            query: (queryArg) => ({
                url: `/patients/${encodeURIComponent(String(queryArg.patientId))}/next-exam`,
                method: "PUT",
                body: queryArg.nextExamChangeRequest,
            }),
            invalidatesTags: ["recalls"],
        }),
        getPatientRecord: build.query({
            query: (queryArg) => ({
                url: `/patients/${encodeURIComponent(String(queryArg.patientId))}/record`,
            }),
            providesTags: ["patients", "history", "exams"],
        }),
        listPlans: build.query({
            query: (queryArg) => ({
                url: `/plans`,
                params: {
                    cursor: queryArg.cursor,
                    patientId: queryArg.patientId,
                },
            }),
            providesTags: ["plans", "appointments"],
        }),
        savePlan: build.mutation({
            query: (queryArg) => ({
                url: `/plans`,
                method: "PUT",
                body: queryArg.planSaveRequest,
            }),
            invalidatesTags: ["plans"],
        }),
        getPlan: build.query({
            query: (queryArg) => ({
                url: `/plans/${encodeURIComponent(String(queryArg.planId))}`,
            }),
            providesTags: ["plans"],
        }),
        markPlanInError: build.mutation({
            query: (queryArg) => ({
                url: `/plans/${encodeURIComponent(String(queryArg.planId))}/entered-in-error`,
                method: "POST",
            }),
            invalidatesTags: ["plans"],
        }),
        getPractice: build.query({
            query: () => ({ url: `/practice` }),
            providesTags: ["practice"],
        }),
        updatePractice: build.mutation({
            query: (queryArg) => ({
                url: `/practice`,
                method: "PATCH",
                body: queryArg.patchedPracticeValuesRequest,
            }),
            invalidatesTags: ["practice", "me", "slots", "appointments"],
        }),
        deletePractice: build.mutation({
            query: () => ({ url: `/practice`, method: "DELETE" }),
            invalidatesTags: ["me"],
        }),
        getSetupProgress: build.query({
            query: () => ({ url: `/practice/setup` }),
            providesTags: [
                "services",
                "optometrists",
                "availability",
                "invites",
                "patients",
            ],
        }),
        createPractice: build.mutation({
            query: (queryArg) => ({
                url: `/practices`,
                method: "POST",
                body: queryArg.newPracticeRequest,
            }),
            invalidatesTags: ["practice", "me"],
        }),
        listPrescriptions: build.query({
            query: (queryArg) => ({
                url: `/prescriptions`,
                params: {
                    cursor: queryArg.cursor,
                    patientId: queryArg.patientId,
                },
            }),
            providesTags: ["prescriptions", "exams"],
        }),
        issuePrescription: build.mutation({
            query: (queryArg) => ({
                url: `/prescriptions`,
                method: "POST",
                body: queryArg.newPrescriptionRequest,
            }),
            invalidatesTags: ["prescriptions"],
        }),
        getPrescription: build.query({
            query: (queryArg) => ({
                url: `/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}`,
            }),
            providesTags: ["prescriptions", "exams"],
        }),
        markPrescriptionInError: build.mutation({
            query: (queryArg) => ({
                url: `/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/entered-in-error`,
                method: "POST",
            }),
            invalidatesTags: ["prescriptions"],
        }),
        getPrescriptionPdf: build.query({
            query: (queryArg) => ({
                url: `/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/pdf`,
            }),
            providesTags: ["prescriptions"],
        }),
        listRecalls: build.query({
            query: (queryArg) => ({
                url: `/recalls`,
                params: {
                    cursor: queryArg.cursor,
                    overdue: queryArg.overdue,
                },
            }),
            providesTags: ["recalls", "appointments", "exams", "patients", "plans"],
        }),
        dismissRecall: build.mutation({
            query: (queryArg) => ({
                url: `/recalls/${encodeURIComponent(String(queryArg.recallId))}/dismissal`,
                method: "POST",
            }),
            invalidatesTags: ["recalls"],
        }),
        getDueVisit: build.query({
            query: (queryArg) => ({
                url: `/recalls/due-visit`,
                params: {
                    patientId: queryArg.patientId,
                },
            }),
            providesTags: ["recalls", "appointments", "exams", "patients", "plans"],
        }),
        getSchedule: build.query({
            query: (queryArg) => ({
                url: `/schedule`,
                params: {
                    date: queryArg.date,
                },
            }),
            providesTags: ["availability", "optometrists", "practice"],
        }),
        getScheduleWeek: build.query({
            query: (queryArg) => ({
                url: `/schedule/week`,
                params: {
                    startDate: queryArg.startDate,
                },
            }),
            providesTags: ["appointments"],
        }),
        listServices: build.query({
            query: () => ({ url: `/services` }),
            providesTags: ["services"],
        }),
        createService: build.mutation({
            query: (queryArg) => ({
                url: `/services`,
                method: "POST",
                body: queryArg.newServiceRequest,
            }),
            invalidatesTags: ["services"],
        }),
        updateService: build.mutation({
            query: (queryArg) => ({
                url: `/services/${encodeURIComponent(String(queryArg.serviceId))}`,
                method: "PATCH",
                body: queryArg.patchedServiceValuesRequest,
            }),
            invalidatesTags: ["services", "slots"],
        }),
        listSlots: build.query({
            query: (queryArg) => ({
                url: `/slots`,
                params: {
                    date: queryArg.date,
                    excludeAppointmentId: queryArg.excludeAppointmentId,
                    findFirstOpenDate: queryArg.findFirstOpenDate,
                    optometristId: queryArg.optometristId,
                    serviceId: queryArg.serviceId,
                },
            }),
            providesTags: ["slots"],
        }),
        listSlotDays: build.query({
            query: (queryArg) => ({
                url: `/slots/days`,
                params: {
                    excludeAppointmentId: queryArg.excludeAppointmentId,
                    from: queryArg["from"],
                    optometristId: queryArg.optometristId,
                    serviceId: queryArg.serviceId,
                    to: queryArg.to,
                },
            }),
            providesTags: ["slots"],
        }),
        listNextOpenings: build.query({
            query: (queryArg) => ({
                url: `/slots/next`,
                params: {
                    excludeAppointmentId: queryArg.excludeAppointmentId,
                    fromDate: queryArg.fromDate,
                    optometristId: queryArg.optometristId,
                    serviceId: queryArg.serviceId,
                },
            }),
            providesTags: ["slots"],
        }),
        listStaff: build.query({
            query: () => ({ url: `/staff` }),
            providesTags: ["staff"],
        }),
        removeStaffMember: build.mutation({
            query: (queryArg) => ({
                url: `/staff/${encodeURIComponent(String(queryArg.memberId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["staff", "optometrists", "invites"],
        }),
        transferOwnership: build.mutation({
            query: (queryArg) => ({
                url: `/staff/${encodeURIComponent(String(queryArg.memberId))}/ownership`,
                method: "POST",
            }),
            invalidatesTags: ["staff", "me"],
        }),
        changeStaffRole: build.mutation({
            query: (queryArg) => ({
                url: `/staff/${encodeURIComponent(String(queryArg.memberId))}/role`,
                method: "PUT",
                body: queryArg.staffRoleRequest,
            }),
            invalidatesTags: ["staff", "invites"],
        }),
        getUnsubscribePage: build.query({
            query: (queryArg) => ({
                url: `/unsubscribe/${encodeURIComponent(String(queryArg.token))}`,
            }),
            providesTags: ["unsubscribe"],
        }),
        unsubscribe: build.mutation({
            query: (queryArg) => ({
                url: `/unsubscribe/${encodeURIComponent(String(queryArg.token))}`,
                method: "POST",
                params: {
                    subscribe: queryArg.subscribe,
                },
            }),
            invalidatesTags: ["unsubscribe"],
        }),
        listWaitlistEntries: build.query({
            query: (queryArg) => ({
                url: `/waitlist`,
                params: {
                    cursor: queryArg.cursor,
                    patientId: queryArg.patientId,
                },
            }),
            providesTags: ["waitlist", "appointments", "patients"],
        }),
        joinWaitlist: build.mutation({
            query: (queryArg) => ({
                url: `/waitlist`,
                method: "POST",
                body: queryArg.newWaitlistEntryRequest,
            }),
            invalidatesTags: ["waitlist"],
        }),
        leaveWaitlist: build.mutation({
            query: (queryArg) => ({
                url: `/waitlist/${encodeURIComponent(String(queryArg.entryId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["waitlist"],
        }),
        declineOffer: build.mutation({
            query: (queryArg) => ({
                url: `/waitlist/offers/${encodeURIComponent(String(queryArg.offerId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["waitlist"],
        }),
        acceptOffer: build.mutation({
            query: (queryArg) => ({
                url: `/waitlist/offers/${encodeURIComponent(String(queryArg.offerId))}/acceptance`,
                method: "POST",
            }),
            invalidatesTags: ["waitlist", "appointments", "slots"],
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export const { useListAppointmentsQuery, useLazyListAppointmentsQuery, useCreateAppointmentMutation, useGetAppointmentQuery, useLazyGetAppointmentQuery, useUpdateAppointmentMutation, useListReassignmentCandidatesQuery, useLazyListReassignmentCandidatesQuery, useConfirmAttendanceMutation, useClearConfirmationMutation, useRequestCodeMutation, useSetPasswordMutation, useChangePasswordMutation, useRevokeSessionMutation, useSignInMutation, useSignOutMutation, useVerifyPasswordMutation, useAddDependantMutation, useListDuplicatesQuery, useLazyListDuplicatesQuery, useListExamsQuery, useLazyListExamsQuery, useCreateExamMutation, useGetExamQuery, useLazyGetExamQuery, useMarkExamInErrorMutation, useGetPrescriptionPreviewQuery, useLazyGetPrescriptionPreviewQuery, useCorrectExamMutation, useRequestExportMutation, useGetExportFileQuery, useLazyGetExportFileQuery, useGetLatestExportQuery, useLazyGetLatestExportQuery, useRevokeGuardianshipMutation, useSetCareAccessMutation, useRenewGuardianshipMutation, useGetHealthQuery, useLazyGetHealthQuery, useListHistoryEntriesQuery, useLazyListHistoryEntriesQuery, useCreateHistoryEntryMutation, useMarkHistoryEntryInErrorMutation, useListImportsQuery, useLazyListImportsQuery, useCreateImportMutation, useGetImportQuery, useLazyGetImportQuery, useDiscardImportMutation, useConfirmImportMutation, useListImportErrorsQuery, useLazyListImportErrorsQuery, useSetImportOptionsMutation, useGetInvitationSummaryQuery, useLazyGetInvitationSummaryQuery, useSendInvitationsMutation, useCancelInvitationsMutation, useListInvitesQuery, useLazyListInvitesQuery, useCreateInviteMutation, useRevokeInviteMutation, usePreviewInviteMutation, useRedeemInviteMutation, useGetMeQuery, useLazyGetMeQuery, useUpdatePreferencesMutation, useDeleteAccountMutation, useListMessagesQuery, useLazyListMessagesQuery, useSendMessageMutation, useGetMessageQuery, useLazyGetMessageQuery, useMarkMessageReadMutation, useGetAudienceQuery, useLazyGetAudienceQuery, useGetEmailQuotaQuery, useLazyGetEmailQuotaQuery, useGetUnreadCountQuery, useLazyGetUnreadCountQuery, useGetNotificationStateQuery, useLazyGetNotificationStateQuery, useListOptometristsQuery, useLazyListOptometristsQuery, useCreateOptometristMutation, useUpdateOptometristMutation, useListAffectedAppointmentsQuery, useLazyListAffectedAppointmentsQuery, useGetAvailabilityQuery, useLazyGetAvailabilityQuery, useReplaceWeeklyHoursMutation, useSetOptometristPhotoMutation, useRemoveOptometristPhotoMutation, useGetOptometristPhotoQuery, useLazyGetOptometristPhotoQuery, useReassignUpcomingAppointmentsMutation, useCreateTimeOffMutation, useUpdateTimeOffMutation, useDeleteTimeOffMutation, useListUpcomingAppointmentsQuery, useLazyListUpcomingAppointmentsQuery, useGetOverviewQuery, useLazyGetOverviewQuery, useListPatientsQuery, useLazyListPatientsQuery, useCreatePatientMutation, useGetPatientQuery, useLazyGetPatientQuery, useUpdatePatientMutation, useListAuditEntriesQuery, useLazyListAuditEntriesQuery, useDeletePatientMutation, useCompareDuplicatesQuery, useLazyCompareDuplicatesQuery, useDismissDuplicateMutation, useMergePatientsMutation, useGetRecordExportQuery, useLazyGetRecordExportQuery, useGetNextExamQuery, useLazyGetNextExamQuery, useSetNextExamMutation, useGetPatientRecordQuery, useLazyGetPatientRecordQuery, useListPlansQuery, useLazyListPlansQuery, useSavePlanMutation, useGetPlanQuery, useLazyGetPlanQuery, useMarkPlanInErrorMutation, useGetPracticeQuery, useLazyGetPracticeQuery, useUpdatePracticeMutation, useDeletePracticeMutation, useGetSetupProgressQuery, useLazyGetSetupProgressQuery, useCreatePracticeMutation, useListPrescriptionsQuery, useLazyListPrescriptionsQuery, useIssuePrescriptionMutation, useGetPrescriptionQuery, useLazyGetPrescriptionQuery, useMarkPrescriptionInErrorMutation, useGetPrescriptionPdfQuery, useLazyGetPrescriptionPdfQuery, useListRecallsQuery, useLazyListRecallsQuery, useDismissRecallMutation, useGetDueVisitQuery, useLazyGetDueVisitQuery, useGetScheduleQuery, useLazyGetScheduleQuery, useGetScheduleWeekQuery, useLazyGetScheduleWeekQuery, useListServicesQuery, useLazyListServicesQuery, useCreateServiceMutation, useUpdateServiceMutation, useListSlotsQuery, useLazyListSlotsQuery, useListSlotDaysQuery, useLazyListSlotDaysQuery, useListNextOpeningsQuery, useLazyListNextOpeningsQuery, useListStaffQuery, useLazyListStaffQuery, useRemoveStaffMemberMutation, useTransferOwnershipMutation, useChangeStaffRoleMutation, useGetUnsubscribePageQuery, useLazyGetUnsubscribePageQuery, useUnsubscribeMutation, useListWaitlistEntriesQuery, useLazyListWaitlistEntriesQuery, useJoinWaitlistMutation, useLeaveWaitlistMutation, useDeclineOfferMutation, useAcceptOfferMutation, } = injectedRtkApi;
