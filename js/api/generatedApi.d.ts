// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import type {
  Api,
  BaseQueryFn,
  MutationDefinition,
  QueryDefinition,
  TypedUseLazyQuery,
  TypedUseMutation,
  TypedUseQuery,
} from '@reduxjs/toolkit/query/react';

export declare const addTagTypes: readonly string[];
export declare const generatedApi: Api<BaseQueryFn, Endpoints, 'api', string>;

type Endpoints = {
  listAppointments: QueryDefinition<ListAppointmentsApiArg, BaseQueryFn, string, ListAppointmentsApiResponse>;
  createAppointment: MutationDefinition<CreateAppointmentApiArg, BaseQueryFn, string, CreateAppointmentApiResponse>;
  getAppointment: QueryDefinition<GetAppointmentApiArg, BaseQueryFn, string, GetAppointmentApiResponse>;
  updateAppointment: MutationDefinition<UpdateAppointmentApiArg, BaseQueryFn, string, UpdateAppointmentApiResponse>;
  listReassignmentCandidates: QueryDefinition<ListReassignmentCandidatesApiArg, BaseQueryFn, string, ListReassignmentCandidatesApiResponse>;
  confirmAttendance: MutationDefinition<ConfirmAttendanceApiArg, BaseQueryFn, string, ConfirmAttendanceApiResponse>;
  clearConfirmation: MutationDefinition<ClearConfirmationApiArg, BaseQueryFn, string, ClearConfirmationApiResponse>;
  requestCode: MutationDefinition<RequestCodeApiArg, BaseQueryFn, string, RequestCodeApiResponse>;
  setPassword: MutationDefinition<SetPasswordApiArg, BaseQueryFn, string, SetPasswordApiResponse>;
  changePassword: MutationDefinition<ChangePasswordApiArg, BaseQueryFn, string, ChangePasswordApiResponse>;
  revokeSession: MutationDefinition<RevokeSessionApiArg, BaseQueryFn, string, RevokeSessionApiResponse>;
  signIn: MutationDefinition<SignInApiArg, BaseQueryFn, string, SignInApiResponse>;
  signOut: MutationDefinition<SignOutApiArg, BaseQueryFn, string, SignOutApiResponse>;
  verifyPassword: MutationDefinition<VerifyPasswordApiArg, BaseQueryFn, string, VerifyPasswordApiResponse>;
  addDependant: MutationDefinition<AddDependantApiArg, BaseQueryFn, string, AddDependantApiResponse>;
  listDuplicates: QueryDefinition<ListDuplicatesApiArg, BaseQueryFn, string, ListDuplicatesApiResponse>;
  listExams: QueryDefinition<ListExamsApiArg, BaseQueryFn, string, ListExamsApiResponse>;
  createExam: MutationDefinition<CreateExamApiArg, BaseQueryFn, string, CreateExamApiResponse>;
  getExam: QueryDefinition<GetExamApiArg, BaseQueryFn, string, GetExamApiResponse>;
  markExamInError: MutationDefinition<MarkExamInErrorApiArg, BaseQueryFn, string, MarkExamInErrorApiResponse>;
  getPrescriptionPreview: QueryDefinition<GetPrescriptionPreviewApiArg, BaseQueryFn, string, GetPrescriptionPreviewApiResponse>;
  correctExam: MutationDefinition<CorrectExamApiArg, BaseQueryFn, string, CorrectExamApiResponse>;
  requestExport: MutationDefinition<RequestExportApiArg, BaseQueryFn, string, RequestExportApiResponse>;
  getExportFile: QueryDefinition<GetExportFileApiArg, BaseQueryFn, string, GetExportFileApiResponse>;
  getLatestExport: QueryDefinition<GetLatestExportApiArg, BaseQueryFn, string, GetLatestExportApiResponse>;
  revokeGuardianship: MutationDefinition<RevokeGuardianshipApiArg, BaseQueryFn, string, RevokeGuardianshipApiResponse>;
  setCareAccess: MutationDefinition<SetCareAccessApiArg, BaseQueryFn, string, SetCareAccessApiResponse>;
  renewGuardianship: MutationDefinition<RenewGuardianshipApiArg, BaseQueryFn, string, RenewGuardianshipApiResponse>;
  getHealth: QueryDefinition<GetHealthApiArg, BaseQueryFn, string, GetHealthApiResponse>;
  listHistoryEntries: QueryDefinition<ListHistoryEntriesApiArg, BaseQueryFn, string, ListHistoryEntriesApiResponse>;
  createHistoryEntry: MutationDefinition<CreateHistoryEntryApiArg, BaseQueryFn, string, CreateHistoryEntryApiResponse>;
  markHistoryEntryInError: MutationDefinition<MarkHistoryEntryInErrorApiArg, BaseQueryFn, string, MarkHistoryEntryInErrorApiResponse>;
  listImports: QueryDefinition<ListImportsApiArg, BaseQueryFn, string, ListImportsApiResponse>;
  createImport: MutationDefinition<CreateImportApiArg, BaseQueryFn, string, CreateImportApiResponse>;
  getImport: QueryDefinition<GetImportApiArg, BaseQueryFn, string, GetImportApiResponse>;
  discardImport: MutationDefinition<DiscardImportApiArg, BaseQueryFn, string, DiscardImportApiResponse>;
  confirmImport: MutationDefinition<ConfirmImportApiArg, BaseQueryFn, string, ConfirmImportApiResponse>;
  listImportErrors: QueryDefinition<ListImportErrorsApiArg, BaseQueryFn, string, ListImportErrorsApiResponse>;
  setImportOptions: MutationDefinition<SetImportOptionsApiArg, BaseQueryFn, string, SetImportOptionsApiResponse>;
  getInvitationSummary: QueryDefinition<GetInvitationSummaryApiArg, BaseQueryFn, string, GetInvitationSummaryApiResponse>;
  sendInvitations: MutationDefinition<SendInvitationsApiArg, BaseQueryFn, string, SendInvitationsApiResponse>;
  cancelInvitations: MutationDefinition<CancelInvitationsApiArg, BaseQueryFn, string, CancelInvitationsApiResponse>;
  listInvites: QueryDefinition<ListInvitesApiArg, BaseQueryFn, string, ListInvitesApiResponse>;
  createInvite: MutationDefinition<CreateInviteApiArg, BaseQueryFn, string, CreateInviteApiResponse>;
  revokeInvite: MutationDefinition<RevokeInviteApiArg, BaseQueryFn, string, RevokeInviteApiResponse>;
  previewInvite: MutationDefinition<PreviewInviteApiArg, BaseQueryFn, string, PreviewInviteApiResponse>;
  redeemInvite: MutationDefinition<RedeemInviteApiArg, BaseQueryFn, string, RedeemInviteApiResponse>;
  getMe: QueryDefinition<GetMeApiArg, BaseQueryFn, string, GetMeApiResponse>;
  updatePreferences: MutationDefinition<UpdatePreferencesApiArg, BaseQueryFn, string, UpdatePreferencesApiResponse>;
  deleteAccount: MutationDefinition<DeleteAccountApiArg, BaseQueryFn, string, DeleteAccountApiResponse>;
  listMessages: QueryDefinition<ListMessagesApiArg, BaseQueryFn, string, ListMessagesApiResponse>;
  sendMessage: MutationDefinition<SendMessageApiArg, BaseQueryFn, string, SendMessageApiResponse>;
  getMessage: QueryDefinition<GetMessageApiArg, BaseQueryFn, string, GetMessageApiResponse>;
  markMessageRead: MutationDefinition<MarkMessageReadApiArg, BaseQueryFn, string, MarkMessageReadApiResponse>;
  getAudience: QueryDefinition<GetAudienceApiArg, BaseQueryFn, string, GetAudienceApiResponse>;
  getEmailQuota: QueryDefinition<GetEmailQuotaApiArg, BaseQueryFn, string, GetEmailQuotaApiResponse>;
  getUnreadCount: QueryDefinition<GetUnreadCountApiArg, BaseQueryFn, string, GetUnreadCountApiResponse>;
  getNotificationState: QueryDefinition<GetNotificationStateApiArg, BaseQueryFn, string, GetNotificationStateApiResponse>;
  listOptometrists: QueryDefinition<ListOptometristsApiArg, BaseQueryFn, string, ListOptometristsApiResponse>;
  createOptometrist: MutationDefinition<CreateOptometristApiArg, BaseQueryFn, string, CreateOptometristApiResponse>;
  updateOptometrist: MutationDefinition<UpdateOptometristApiArg, BaseQueryFn, string, UpdateOptometristApiResponse>;
  listAffectedAppointments: QueryDefinition<ListAffectedAppointmentsApiArg, BaseQueryFn, string, ListAffectedAppointmentsApiResponse>;
  getAvailability: QueryDefinition<GetAvailabilityApiArg, BaseQueryFn, string, GetAvailabilityApiResponse>;
  replaceWeeklyHours: MutationDefinition<ReplaceWeeklyHoursApiArg, BaseQueryFn, string, ReplaceWeeklyHoursApiResponse>;
  setOptometristPhoto: MutationDefinition<SetOptometristPhotoApiArg, BaseQueryFn, string, SetOptometristPhotoApiResponse>;
  removeOptometristPhoto: MutationDefinition<RemoveOptometristPhotoApiArg, BaseQueryFn, string, RemoveOptometristPhotoApiResponse>;
  getOptometristPhoto: QueryDefinition<GetOptometristPhotoApiArg, BaseQueryFn, string, GetOptometristPhotoApiResponse>;
  reassignUpcomingAppointments: MutationDefinition<ReassignUpcomingAppointmentsApiArg, BaseQueryFn, string, ReassignUpcomingAppointmentsApiResponse>;
  createTimeOff: MutationDefinition<CreateTimeOffApiArg, BaseQueryFn, string, CreateTimeOffApiResponse>;
  updateTimeOff: MutationDefinition<UpdateTimeOffApiArg, BaseQueryFn, string, UpdateTimeOffApiResponse>;
  deleteTimeOff: MutationDefinition<DeleteTimeOffApiArg, BaseQueryFn, string, DeleteTimeOffApiResponse>;
  listUpcomingAppointments: QueryDefinition<ListUpcomingAppointmentsApiArg, BaseQueryFn, string, ListUpcomingAppointmentsApiResponse>;
  getOverview: QueryDefinition<GetOverviewApiArg, BaseQueryFn, string, GetOverviewApiResponse>;
  listPatients: QueryDefinition<ListPatientsApiArg, BaseQueryFn, string, ListPatientsApiResponse>;
  createPatient: MutationDefinition<CreatePatientApiArg, BaseQueryFn, string, CreatePatientApiResponse>;
  getPatient: QueryDefinition<GetPatientApiArg, BaseQueryFn, string, GetPatientApiResponse>;
  updatePatient: MutationDefinition<UpdatePatientApiArg, BaseQueryFn, string, UpdatePatientApiResponse>;
  listAuditEntries: QueryDefinition<ListAuditEntriesApiArg, BaseQueryFn, string, ListAuditEntriesApiResponse>;
  deletePatient: MutationDefinition<DeletePatientApiArg, BaseQueryFn, string, DeletePatientApiResponse>;
  compareDuplicates: QueryDefinition<CompareDuplicatesApiArg, BaseQueryFn, string, CompareDuplicatesApiResponse>;
  dismissDuplicate: MutationDefinition<DismissDuplicateApiArg, BaseQueryFn, string, DismissDuplicateApiResponse>;
  mergePatients: MutationDefinition<MergePatientsApiArg, BaseQueryFn, string, MergePatientsApiResponse>;
  getRecordExport: QueryDefinition<GetRecordExportApiArg, BaseQueryFn, string, GetRecordExportApiResponse>;
  getNextExam: QueryDefinition<GetNextExamApiArg, BaseQueryFn, string, GetNextExamApiResponse>;
  setNextExam: MutationDefinition<SetNextExamApiArg, BaseQueryFn, string, SetNextExamApiResponse>;
  getPatientRecord: QueryDefinition<GetPatientRecordApiArg, BaseQueryFn, string, GetPatientRecordApiResponse>;
  listPlans: QueryDefinition<ListPlansApiArg, BaseQueryFn, string, ListPlansApiResponse>;
  savePlan: MutationDefinition<SavePlanApiArg, BaseQueryFn, string, SavePlanApiResponse>;
  getPlan: QueryDefinition<GetPlanApiArg, BaseQueryFn, string, GetPlanApiResponse>;
  markPlanInError: MutationDefinition<MarkPlanInErrorApiArg, BaseQueryFn, string, MarkPlanInErrorApiResponse>;
  getPractice: QueryDefinition<GetPracticeApiArg, BaseQueryFn, string, GetPracticeApiResponse>;
  updatePractice: MutationDefinition<UpdatePracticeApiArg, BaseQueryFn, string, UpdatePracticeApiResponse>;
  deletePractice: MutationDefinition<DeletePracticeApiArg, BaseQueryFn, string, DeletePracticeApiResponse>;
  getSetupProgress: QueryDefinition<GetSetupProgressApiArg, BaseQueryFn, string, GetSetupProgressApiResponse>;
  createPractice: MutationDefinition<CreatePracticeApiArg, BaseQueryFn, string, CreatePracticeApiResponse>;
  listPrescriptions: QueryDefinition<ListPrescriptionsApiArg, BaseQueryFn, string, ListPrescriptionsApiResponse>;
  issuePrescription: MutationDefinition<IssuePrescriptionApiArg, BaseQueryFn, string, IssuePrescriptionApiResponse>;
  getPrescription: QueryDefinition<GetPrescriptionApiArg, BaseQueryFn, string, GetPrescriptionApiResponse>;
  markPrescriptionInError: MutationDefinition<MarkPrescriptionInErrorApiArg, BaseQueryFn, string, MarkPrescriptionInErrorApiResponse>;
  getPrescriptionPdf: QueryDefinition<GetPrescriptionPdfApiArg, BaseQueryFn, string, GetPrescriptionPdfApiResponse>;
  listRecalls: QueryDefinition<ListRecallsApiArg, BaseQueryFn, string, ListRecallsApiResponse>;
  dismissRecall: MutationDefinition<DismissRecallApiArg, BaseQueryFn, string, DismissRecallApiResponse>;
  getDueVisit: QueryDefinition<GetDueVisitApiArg, BaseQueryFn, string, GetDueVisitApiResponse>;
  getSchedule: QueryDefinition<GetScheduleApiArg, BaseQueryFn, string, GetScheduleApiResponse>;
  getScheduleWeek: QueryDefinition<GetScheduleWeekApiArg, BaseQueryFn, string, GetScheduleWeekApiResponse>;
  listServices: QueryDefinition<ListServicesApiArg, BaseQueryFn, string, ListServicesApiResponse>;
  createService: MutationDefinition<CreateServiceApiArg, BaseQueryFn, string, CreateServiceApiResponse>;
  updateService: MutationDefinition<UpdateServiceApiArg, BaseQueryFn, string, UpdateServiceApiResponse>;
  listSlots: QueryDefinition<ListSlotsApiArg, BaseQueryFn, string, ListSlotsApiResponse>;
  listSlotDays: QueryDefinition<ListSlotDaysApiArg, BaseQueryFn, string, ListSlotDaysApiResponse>;
  listNextOpenings: QueryDefinition<ListNextOpeningsApiArg, BaseQueryFn, string, ListNextOpeningsApiResponse>;
  listStaff: QueryDefinition<ListStaffApiArg, BaseQueryFn, string, ListStaffApiResponse>;
  removeStaffMember: MutationDefinition<RemoveStaffMemberApiArg, BaseQueryFn, string, RemoveStaffMemberApiResponse>;
  transferOwnership: MutationDefinition<TransferOwnershipApiArg, BaseQueryFn, string, TransferOwnershipApiResponse>;
  changeStaffRole: MutationDefinition<ChangeStaffRoleApiArg, BaseQueryFn, string, ChangeStaffRoleApiResponse>;
  getUnsubscribePage: QueryDefinition<GetUnsubscribePageApiArg, BaseQueryFn, string, GetUnsubscribePageApiResponse>;
  unsubscribe: MutationDefinition<UnsubscribeApiArg, BaseQueryFn, string, UnsubscribeApiResponse>;
  listWaitlistEntries: QueryDefinition<ListWaitlistEntriesApiArg, BaseQueryFn, string, ListWaitlistEntriesApiResponse>;
  joinWaitlist: MutationDefinition<JoinWaitlistApiArg, BaseQueryFn, string, JoinWaitlistApiResponse>;
  leaveWaitlist: MutationDefinition<LeaveWaitlistApiArg, BaseQueryFn, string, LeaveWaitlistApiResponse>;
  declineOffer: MutationDefinition<DeclineOfferApiArg, BaseQueryFn, string, DeclineOfferApiResponse>;
  acceptOffer: MutationDefinition<AcceptOfferApiArg, BaseQueryFn, string, AcceptOfferApiResponse>;
};

export declare const useListAppointmentsQuery: TypedUseQuery<ListAppointmentsApiResponse, ListAppointmentsApiArg, BaseQueryFn>;
export declare const useLazyListAppointmentsQuery: TypedUseLazyQuery<ListAppointmentsApiResponse, ListAppointmentsApiArg, BaseQueryFn>;
export declare const useCreateAppointmentMutation: TypedUseMutation<CreateAppointmentApiResponse, CreateAppointmentApiArg, BaseQueryFn>;
export declare const useGetAppointmentQuery: TypedUseQuery<GetAppointmentApiResponse, GetAppointmentApiArg, BaseQueryFn>;
export declare const useLazyGetAppointmentQuery: TypedUseLazyQuery<GetAppointmentApiResponse, GetAppointmentApiArg, BaseQueryFn>;
export declare const useUpdateAppointmentMutation: TypedUseMutation<UpdateAppointmentApiResponse, UpdateAppointmentApiArg, BaseQueryFn>;
export declare const useListReassignmentCandidatesQuery: TypedUseQuery<ListReassignmentCandidatesApiResponse, ListReassignmentCandidatesApiArg, BaseQueryFn>;
export declare const useLazyListReassignmentCandidatesQuery: TypedUseLazyQuery<ListReassignmentCandidatesApiResponse, ListReassignmentCandidatesApiArg, BaseQueryFn>;
export declare const useConfirmAttendanceMutation: TypedUseMutation<ConfirmAttendanceApiResponse, ConfirmAttendanceApiArg, BaseQueryFn>;
export declare const useClearConfirmationMutation: TypedUseMutation<ClearConfirmationApiResponse, ClearConfirmationApiArg, BaseQueryFn>;
export declare const useRequestCodeMutation: TypedUseMutation<RequestCodeApiResponse, RequestCodeApiArg, BaseQueryFn>;
export declare const useSetPasswordMutation: TypedUseMutation<SetPasswordApiResponse, SetPasswordApiArg, BaseQueryFn>;
export declare const useChangePasswordMutation: TypedUseMutation<ChangePasswordApiResponse, ChangePasswordApiArg, BaseQueryFn>;
export declare const useRevokeSessionMutation: TypedUseMutation<RevokeSessionApiResponse, RevokeSessionApiArg, BaseQueryFn>;
export declare const useSignInMutation: TypedUseMutation<SignInApiResponse, SignInApiArg, BaseQueryFn>;
export declare const useSignOutMutation: TypedUseMutation<SignOutApiResponse, SignOutApiArg, BaseQueryFn>;
export declare const useVerifyPasswordMutation: TypedUseMutation<VerifyPasswordApiResponse, VerifyPasswordApiArg, BaseQueryFn>;
export declare const useAddDependantMutation: TypedUseMutation<AddDependantApiResponse, AddDependantApiArg, BaseQueryFn>;
export declare const useListDuplicatesQuery: TypedUseQuery<ListDuplicatesApiResponse, ListDuplicatesApiArg, BaseQueryFn>;
export declare const useLazyListDuplicatesQuery: TypedUseLazyQuery<ListDuplicatesApiResponse, ListDuplicatesApiArg, BaseQueryFn>;
export declare const useListExamsQuery: TypedUseQuery<ListExamsApiResponse, ListExamsApiArg, BaseQueryFn>;
export declare const useLazyListExamsQuery: TypedUseLazyQuery<ListExamsApiResponse, ListExamsApiArg, BaseQueryFn>;
export declare const useCreateExamMutation: TypedUseMutation<CreateExamApiResponse, CreateExamApiArg, BaseQueryFn>;
export declare const useGetExamQuery: TypedUseQuery<GetExamApiResponse, GetExamApiArg, BaseQueryFn>;
export declare const useLazyGetExamQuery: TypedUseLazyQuery<GetExamApiResponse, GetExamApiArg, BaseQueryFn>;
export declare const useMarkExamInErrorMutation: TypedUseMutation<MarkExamInErrorApiResponse, MarkExamInErrorApiArg, BaseQueryFn>;
export declare const useGetPrescriptionPreviewQuery: TypedUseQuery<GetPrescriptionPreviewApiResponse, GetPrescriptionPreviewApiArg, BaseQueryFn>;
export declare const useLazyGetPrescriptionPreviewQuery: TypedUseLazyQuery<GetPrescriptionPreviewApiResponse, GetPrescriptionPreviewApiArg, BaseQueryFn>;
export declare const useCorrectExamMutation: TypedUseMutation<CorrectExamApiResponse, CorrectExamApiArg, BaseQueryFn>;
export declare const useRequestExportMutation: TypedUseMutation<RequestExportApiResponse, RequestExportApiArg, BaseQueryFn>;
export declare const useGetExportFileQuery: TypedUseQuery<GetExportFileApiResponse, GetExportFileApiArg, BaseQueryFn>;
export declare const useLazyGetExportFileQuery: TypedUseLazyQuery<GetExportFileApiResponse, GetExportFileApiArg, BaseQueryFn>;
export declare const useGetLatestExportQuery: TypedUseQuery<GetLatestExportApiResponse, GetLatestExportApiArg, BaseQueryFn>;
export declare const useLazyGetLatestExportQuery: TypedUseLazyQuery<GetLatestExportApiResponse, GetLatestExportApiArg, BaseQueryFn>;
export declare const useRevokeGuardianshipMutation: TypedUseMutation<RevokeGuardianshipApiResponse, RevokeGuardianshipApiArg, BaseQueryFn>;
export declare const useSetCareAccessMutation: TypedUseMutation<SetCareAccessApiResponse, SetCareAccessApiArg, BaseQueryFn>;
export declare const useRenewGuardianshipMutation: TypedUseMutation<RenewGuardianshipApiResponse, RenewGuardianshipApiArg, BaseQueryFn>;
export declare const useGetHealthQuery: TypedUseQuery<GetHealthApiResponse, GetHealthApiArg, BaseQueryFn>;
export declare const useLazyGetHealthQuery: TypedUseLazyQuery<GetHealthApiResponse, GetHealthApiArg, BaseQueryFn>;
export declare const useListHistoryEntriesQuery: TypedUseQuery<ListHistoryEntriesApiResponse, ListHistoryEntriesApiArg, BaseQueryFn>;
export declare const useLazyListHistoryEntriesQuery: TypedUseLazyQuery<ListHistoryEntriesApiResponse, ListHistoryEntriesApiArg, BaseQueryFn>;
export declare const useCreateHistoryEntryMutation: TypedUseMutation<CreateHistoryEntryApiResponse, CreateHistoryEntryApiArg, BaseQueryFn>;
export declare const useMarkHistoryEntryInErrorMutation: TypedUseMutation<MarkHistoryEntryInErrorApiResponse, MarkHistoryEntryInErrorApiArg, BaseQueryFn>;
export declare const useListImportsQuery: TypedUseQuery<ListImportsApiResponse, ListImportsApiArg, BaseQueryFn>;
export declare const useLazyListImportsQuery: TypedUseLazyQuery<ListImportsApiResponse, ListImportsApiArg, BaseQueryFn>;
export declare const useCreateImportMutation: TypedUseMutation<CreateImportApiResponse, CreateImportApiArg, BaseQueryFn>;
export declare const useGetImportQuery: TypedUseQuery<GetImportApiResponse, GetImportApiArg, BaseQueryFn>;
export declare const useLazyGetImportQuery: TypedUseLazyQuery<GetImportApiResponse, GetImportApiArg, BaseQueryFn>;
export declare const useDiscardImportMutation: TypedUseMutation<DiscardImportApiResponse, DiscardImportApiArg, BaseQueryFn>;
export declare const useConfirmImportMutation: TypedUseMutation<ConfirmImportApiResponse, ConfirmImportApiArg, BaseQueryFn>;
export declare const useListImportErrorsQuery: TypedUseQuery<ListImportErrorsApiResponse, ListImportErrorsApiArg, BaseQueryFn>;
export declare const useLazyListImportErrorsQuery: TypedUseLazyQuery<ListImportErrorsApiResponse, ListImportErrorsApiArg, BaseQueryFn>;
export declare const useSetImportOptionsMutation: TypedUseMutation<SetImportOptionsApiResponse, SetImportOptionsApiArg, BaseQueryFn>;
export declare const useGetInvitationSummaryQuery: TypedUseQuery<GetInvitationSummaryApiResponse, GetInvitationSummaryApiArg, BaseQueryFn>;
export declare const useLazyGetInvitationSummaryQuery: TypedUseLazyQuery<GetInvitationSummaryApiResponse, GetInvitationSummaryApiArg, BaseQueryFn>;
export declare const useSendInvitationsMutation: TypedUseMutation<SendInvitationsApiResponse, SendInvitationsApiArg, BaseQueryFn>;
export declare const useCancelInvitationsMutation: TypedUseMutation<CancelInvitationsApiResponse, CancelInvitationsApiArg, BaseQueryFn>;
export declare const useListInvitesQuery: TypedUseQuery<ListInvitesApiResponse, ListInvitesApiArg, BaseQueryFn>;
export declare const useLazyListInvitesQuery: TypedUseLazyQuery<ListInvitesApiResponse, ListInvitesApiArg, BaseQueryFn>;
export declare const useCreateInviteMutation: TypedUseMutation<CreateInviteApiResponse, CreateInviteApiArg, BaseQueryFn>;
export declare const useRevokeInviteMutation: TypedUseMutation<RevokeInviteApiResponse, RevokeInviteApiArg, BaseQueryFn>;
export declare const usePreviewInviteMutation: TypedUseMutation<PreviewInviteApiResponse, PreviewInviteApiArg, BaseQueryFn>;
export declare const useRedeemInviteMutation: TypedUseMutation<RedeemInviteApiResponse, RedeemInviteApiArg, BaseQueryFn>;
export declare const useGetMeQuery: TypedUseQuery<GetMeApiResponse, GetMeApiArg, BaseQueryFn>;
export declare const useLazyGetMeQuery: TypedUseLazyQuery<GetMeApiResponse, GetMeApiArg, BaseQueryFn>;
export declare const useUpdatePreferencesMutation: TypedUseMutation<UpdatePreferencesApiResponse, UpdatePreferencesApiArg, BaseQueryFn>;
export declare const useDeleteAccountMutation: TypedUseMutation<DeleteAccountApiResponse, DeleteAccountApiArg, BaseQueryFn>;
export declare const useListMessagesQuery: TypedUseQuery<ListMessagesApiResponse, ListMessagesApiArg, BaseQueryFn>;
export declare const useLazyListMessagesQuery: TypedUseLazyQuery<ListMessagesApiResponse, ListMessagesApiArg, BaseQueryFn>;
export declare const useSendMessageMutation: TypedUseMutation<SendMessageApiResponse, SendMessageApiArg, BaseQueryFn>;
export declare const useGetMessageQuery: TypedUseQuery<GetMessageApiResponse, GetMessageApiArg, BaseQueryFn>;
export declare const useLazyGetMessageQuery: TypedUseLazyQuery<GetMessageApiResponse, GetMessageApiArg, BaseQueryFn>;
export declare const useMarkMessageReadMutation: TypedUseMutation<MarkMessageReadApiResponse, MarkMessageReadApiArg, BaseQueryFn>;
export declare const useGetAudienceQuery: TypedUseQuery<GetAudienceApiResponse, GetAudienceApiArg, BaseQueryFn>;
export declare const useLazyGetAudienceQuery: TypedUseLazyQuery<GetAudienceApiResponse, GetAudienceApiArg, BaseQueryFn>;
export declare const useGetEmailQuotaQuery: TypedUseQuery<GetEmailQuotaApiResponse, GetEmailQuotaApiArg, BaseQueryFn>;
export declare const useLazyGetEmailQuotaQuery: TypedUseLazyQuery<GetEmailQuotaApiResponse, GetEmailQuotaApiArg, BaseQueryFn>;
export declare const useGetUnreadCountQuery: TypedUseQuery<GetUnreadCountApiResponse, GetUnreadCountApiArg, BaseQueryFn>;
export declare const useLazyGetUnreadCountQuery: TypedUseLazyQuery<GetUnreadCountApiResponse, GetUnreadCountApiArg, BaseQueryFn>;
export declare const useGetNotificationStateQuery: TypedUseQuery<GetNotificationStateApiResponse, GetNotificationStateApiArg, BaseQueryFn>;
export declare const useLazyGetNotificationStateQuery: TypedUseLazyQuery<GetNotificationStateApiResponse, GetNotificationStateApiArg, BaseQueryFn>;
export declare const useListOptometristsQuery: TypedUseQuery<ListOptometristsApiResponse, ListOptometristsApiArg, BaseQueryFn>;
export declare const useLazyListOptometristsQuery: TypedUseLazyQuery<ListOptometristsApiResponse, ListOptometristsApiArg, BaseQueryFn>;
export declare const useCreateOptometristMutation: TypedUseMutation<CreateOptometristApiResponse, CreateOptometristApiArg, BaseQueryFn>;
export declare const useUpdateOptometristMutation: TypedUseMutation<UpdateOptometristApiResponse, UpdateOptometristApiArg, BaseQueryFn>;
export declare const useListAffectedAppointmentsQuery: TypedUseQuery<ListAffectedAppointmentsApiResponse, ListAffectedAppointmentsApiArg, BaseQueryFn>;
export declare const useLazyListAffectedAppointmentsQuery: TypedUseLazyQuery<ListAffectedAppointmentsApiResponse, ListAffectedAppointmentsApiArg, BaseQueryFn>;
export declare const useGetAvailabilityQuery: TypedUseQuery<GetAvailabilityApiResponse, GetAvailabilityApiArg, BaseQueryFn>;
export declare const useLazyGetAvailabilityQuery: TypedUseLazyQuery<GetAvailabilityApiResponse, GetAvailabilityApiArg, BaseQueryFn>;
export declare const useReplaceWeeklyHoursMutation: TypedUseMutation<ReplaceWeeklyHoursApiResponse, ReplaceWeeklyHoursApiArg, BaseQueryFn>;
export declare const useSetOptometristPhotoMutation: TypedUseMutation<SetOptometristPhotoApiResponse, SetOptometristPhotoApiArg, BaseQueryFn>;
export declare const useRemoveOptometristPhotoMutation: TypedUseMutation<RemoveOptometristPhotoApiResponse, RemoveOptometristPhotoApiArg, BaseQueryFn>;
export declare const useGetOptometristPhotoQuery: TypedUseQuery<GetOptometristPhotoApiResponse, GetOptometristPhotoApiArg, BaseQueryFn>;
export declare const useLazyGetOptometristPhotoQuery: TypedUseLazyQuery<GetOptometristPhotoApiResponse, GetOptometristPhotoApiArg, BaseQueryFn>;
export declare const useReassignUpcomingAppointmentsMutation: TypedUseMutation<ReassignUpcomingAppointmentsApiResponse, ReassignUpcomingAppointmentsApiArg, BaseQueryFn>;
export declare const useCreateTimeOffMutation: TypedUseMutation<CreateTimeOffApiResponse, CreateTimeOffApiArg, BaseQueryFn>;
export declare const useUpdateTimeOffMutation: TypedUseMutation<UpdateTimeOffApiResponse, UpdateTimeOffApiArg, BaseQueryFn>;
export declare const useDeleteTimeOffMutation: TypedUseMutation<DeleteTimeOffApiResponse, DeleteTimeOffApiArg, BaseQueryFn>;
export declare const useListUpcomingAppointmentsQuery: TypedUseQuery<ListUpcomingAppointmentsApiResponse, ListUpcomingAppointmentsApiArg, BaseQueryFn>;
export declare const useLazyListUpcomingAppointmentsQuery: TypedUseLazyQuery<ListUpcomingAppointmentsApiResponse, ListUpcomingAppointmentsApiArg, BaseQueryFn>;
export declare const useGetOverviewQuery: TypedUseQuery<GetOverviewApiResponse, GetOverviewApiArg, BaseQueryFn>;
export declare const useLazyGetOverviewQuery: TypedUseLazyQuery<GetOverviewApiResponse, GetOverviewApiArg, BaseQueryFn>;
export declare const useListPatientsQuery: TypedUseQuery<ListPatientsApiResponse, ListPatientsApiArg, BaseQueryFn>;
export declare const useLazyListPatientsQuery: TypedUseLazyQuery<ListPatientsApiResponse, ListPatientsApiArg, BaseQueryFn>;
export declare const useCreatePatientMutation: TypedUseMutation<CreatePatientApiResponse, CreatePatientApiArg, BaseQueryFn>;
export declare const useGetPatientQuery: TypedUseQuery<GetPatientApiResponse, GetPatientApiArg, BaseQueryFn>;
export declare const useLazyGetPatientQuery: TypedUseLazyQuery<GetPatientApiResponse, GetPatientApiArg, BaseQueryFn>;
export declare const useUpdatePatientMutation: TypedUseMutation<UpdatePatientApiResponse, UpdatePatientApiArg, BaseQueryFn>;
export declare const useListAuditEntriesQuery: TypedUseQuery<ListAuditEntriesApiResponse, ListAuditEntriesApiArg, BaseQueryFn>;
export declare const useLazyListAuditEntriesQuery: TypedUseLazyQuery<ListAuditEntriesApiResponse, ListAuditEntriesApiArg, BaseQueryFn>;
export declare const useDeletePatientMutation: TypedUseMutation<DeletePatientApiResponse, DeletePatientApiArg, BaseQueryFn>;
export declare const useCompareDuplicatesQuery: TypedUseQuery<CompareDuplicatesApiResponse, CompareDuplicatesApiArg, BaseQueryFn>;
export declare const useLazyCompareDuplicatesQuery: TypedUseLazyQuery<CompareDuplicatesApiResponse, CompareDuplicatesApiArg, BaseQueryFn>;
export declare const useDismissDuplicateMutation: TypedUseMutation<DismissDuplicateApiResponse, DismissDuplicateApiArg, BaseQueryFn>;
export declare const useMergePatientsMutation: TypedUseMutation<MergePatientsApiResponse, MergePatientsApiArg, BaseQueryFn>;
export declare const useGetRecordExportQuery: TypedUseQuery<GetRecordExportApiResponse, GetRecordExportApiArg, BaseQueryFn>;
export declare const useLazyGetRecordExportQuery: TypedUseLazyQuery<GetRecordExportApiResponse, GetRecordExportApiArg, BaseQueryFn>;
export declare const useGetNextExamQuery: TypedUseQuery<GetNextExamApiResponse, GetNextExamApiArg, BaseQueryFn>;
export declare const useLazyGetNextExamQuery: TypedUseLazyQuery<GetNextExamApiResponse, GetNextExamApiArg, BaseQueryFn>;
export declare const useSetNextExamMutation: TypedUseMutation<SetNextExamApiResponse, SetNextExamApiArg, BaseQueryFn>;
export declare const useGetPatientRecordQuery: TypedUseQuery<GetPatientRecordApiResponse, GetPatientRecordApiArg, BaseQueryFn>;
export declare const useLazyGetPatientRecordQuery: TypedUseLazyQuery<GetPatientRecordApiResponse, GetPatientRecordApiArg, BaseQueryFn>;
export declare const useListPlansQuery: TypedUseQuery<ListPlansApiResponse, ListPlansApiArg, BaseQueryFn>;
export declare const useLazyListPlansQuery: TypedUseLazyQuery<ListPlansApiResponse, ListPlansApiArg, BaseQueryFn>;
export declare const useSavePlanMutation: TypedUseMutation<SavePlanApiResponse, SavePlanApiArg, BaseQueryFn>;
export declare const useGetPlanQuery: TypedUseQuery<GetPlanApiResponse, GetPlanApiArg, BaseQueryFn>;
export declare const useLazyGetPlanQuery: TypedUseLazyQuery<GetPlanApiResponse, GetPlanApiArg, BaseQueryFn>;
export declare const useMarkPlanInErrorMutation: TypedUseMutation<MarkPlanInErrorApiResponse, MarkPlanInErrorApiArg, BaseQueryFn>;
export declare const useGetPracticeQuery: TypedUseQuery<GetPracticeApiResponse, GetPracticeApiArg, BaseQueryFn>;
export declare const useLazyGetPracticeQuery: TypedUseLazyQuery<GetPracticeApiResponse, GetPracticeApiArg, BaseQueryFn>;
export declare const useUpdatePracticeMutation: TypedUseMutation<UpdatePracticeApiResponse, UpdatePracticeApiArg, BaseQueryFn>;
export declare const useDeletePracticeMutation: TypedUseMutation<DeletePracticeApiResponse, DeletePracticeApiArg, BaseQueryFn>;
export declare const useGetSetupProgressQuery: TypedUseQuery<GetSetupProgressApiResponse, GetSetupProgressApiArg, BaseQueryFn>;
export declare const useLazyGetSetupProgressQuery: TypedUseLazyQuery<GetSetupProgressApiResponse, GetSetupProgressApiArg, BaseQueryFn>;
export declare const useCreatePracticeMutation: TypedUseMutation<CreatePracticeApiResponse, CreatePracticeApiArg, BaseQueryFn>;
export declare const useListPrescriptionsQuery: TypedUseQuery<ListPrescriptionsApiResponse, ListPrescriptionsApiArg, BaseQueryFn>;
export declare const useLazyListPrescriptionsQuery: TypedUseLazyQuery<ListPrescriptionsApiResponse, ListPrescriptionsApiArg, BaseQueryFn>;
export declare const useIssuePrescriptionMutation: TypedUseMutation<IssuePrescriptionApiResponse, IssuePrescriptionApiArg, BaseQueryFn>;
export declare const useGetPrescriptionQuery: TypedUseQuery<GetPrescriptionApiResponse, GetPrescriptionApiArg, BaseQueryFn>;
export declare const useLazyGetPrescriptionQuery: TypedUseLazyQuery<GetPrescriptionApiResponse, GetPrescriptionApiArg, BaseQueryFn>;
export declare const useMarkPrescriptionInErrorMutation: TypedUseMutation<MarkPrescriptionInErrorApiResponse, MarkPrescriptionInErrorApiArg, BaseQueryFn>;
export declare const useGetPrescriptionPdfQuery: TypedUseQuery<GetPrescriptionPdfApiResponse, GetPrescriptionPdfApiArg, BaseQueryFn>;
export declare const useLazyGetPrescriptionPdfQuery: TypedUseLazyQuery<GetPrescriptionPdfApiResponse, GetPrescriptionPdfApiArg, BaseQueryFn>;
export declare const useListRecallsQuery: TypedUseQuery<ListRecallsApiResponse, ListRecallsApiArg, BaseQueryFn>;
export declare const useLazyListRecallsQuery: TypedUseLazyQuery<ListRecallsApiResponse, ListRecallsApiArg, BaseQueryFn>;
export declare const useDismissRecallMutation: TypedUseMutation<DismissRecallApiResponse, DismissRecallApiArg, BaseQueryFn>;
export declare const useGetDueVisitQuery: TypedUseQuery<GetDueVisitApiResponse, GetDueVisitApiArg, BaseQueryFn>;
export declare const useLazyGetDueVisitQuery: TypedUseLazyQuery<GetDueVisitApiResponse, GetDueVisitApiArg, BaseQueryFn>;
export declare const useGetScheduleQuery: TypedUseQuery<GetScheduleApiResponse, GetScheduleApiArg, BaseQueryFn>;
export declare const useLazyGetScheduleQuery: TypedUseLazyQuery<GetScheduleApiResponse, GetScheduleApiArg, BaseQueryFn>;
export declare const useGetScheduleWeekQuery: TypedUseQuery<GetScheduleWeekApiResponse, GetScheduleWeekApiArg, BaseQueryFn>;
export declare const useLazyGetScheduleWeekQuery: TypedUseLazyQuery<GetScheduleWeekApiResponse, GetScheduleWeekApiArg, BaseQueryFn>;
export declare const useListServicesQuery: TypedUseQuery<ListServicesApiResponse, ListServicesApiArg, BaseQueryFn>;
export declare const useLazyListServicesQuery: TypedUseLazyQuery<ListServicesApiResponse, ListServicesApiArg, BaseQueryFn>;
export declare const useCreateServiceMutation: TypedUseMutation<CreateServiceApiResponse, CreateServiceApiArg, BaseQueryFn>;
export declare const useUpdateServiceMutation: TypedUseMutation<UpdateServiceApiResponse, UpdateServiceApiArg, BaseQueryFn>;
export declare const useListSlotsQuery: TypedUseQuery<ListSlotsApiResponse, ListSlotsApiArg, BaseQueryFn>;
export declare const useLazyListSlotsQuery: TypedUseLazyQuery<ListSlotsApiResponse, ListSlotsApiArg, BaseQueryFn>;
export declare const useListSlotDaysQuery: TypedUseQuery<ListSlotDaysApiResponse, ListSlotDaysApiArg, BaseQueryFn>;
export declare const useLazyListSlotDaysQuery: TypedUseLazyQuery<ListSlotDaysApiResponse, ListSlotDaysApiArg, BaseQueryFn>;
export declare const useListNextOpeningsQuery: TypedUseQuery<ListNextOpeningsApiResponse, ListNextOpeningsApiArg, BaseQueryFn>;
export declare const useLazyListNextOpeningsQuery: TypedUseLazyQuery<ListNextOpeningsApiResponse, ListNextOpeningsApiArg, BaseQueryFn>;
export declare const useListStaffQuery: TypedUseQuery<ListStaffApiResponse, ListStaffApiArg, BaseQueryFn>;
export declare const useLazyListStaffQuery: TypedUseLazyQuery<ListStaffApiResponse, ListStaffApiArg, BaseQueryFn>;
export declare const useRemoveStaffMemberMutation: TypedUseMutation<RemoveStaffMemberApiResponse, RemoveStaffMemberApiArg, BaseQueryFn>;
export declare const useTransferOwnershipMutation: TypedUseMutation<TransferOwnershipApiResponse, TransferOwnershipApiArg, BaseQueryFn>;
export declare const useChangeStaffRoleMutation: TypedUseMutation<ChangeStaffRoleApiResponse, ChangeStaffRoleApiArg, BaseQueryFn>;
export declare const useGetUnsubscribePageQuery: TypedUseQuery<GetUnsubscribePageApiResponse, GetUnsubscribePageApiArg, BaseQueryFn>;
export declare const useLazyGetUnsubscribePageQuery: TypedUseLazyQuery<GetUnsubscribePageApiResponse, GetUnsubscribePageApiArg, BaseQueryFn>;
export declare const useUnsubscribeMutation: TypedUseMutation<UnsubscribeApiResponse, UnsubscribeApiArg, BaseQueryFn>;
export declare const useListWaitlistEntriesQuery: TypedUseQuery<ListWaitlistEntriesApiResponse, ListWaitlistEntriesApiArg, BaseQueryFn>;
export declare const useLazyListWaitlistEntriesQuery: TypedUseLazyQuery<ListWaitlistEntriesApiResponse, ListWaitlistEntriesApiArg, BaseQueryFn>;
export declare const useJoinWaitlistMutation: TypedUseMutation<JoinWaitlistApiResponse, JoinWaitlistApiArg, BaseQueryFn>;
export declare const useLeaveWaitlistMutation: TypedUseMutation<LeaveWaitlistApiResponse, LeaveWaitlistApiArg, BaseQueryFn>;
export declare const useDeclineOfferMutation: TypedUseMutation<DeclineOfferApiResponse, DeclineOfferApiArg, BaseQueryFn>;
export declare const useAcceptOfferMutation: TypedUseMutation<AcceptOfferApiResponse, AcceptOfferApiArg, BaseQueryFn>;

export type ListAppointmentsApiResponse = /** status 200  */ AppointmentPage;
export type ListAppointmentsApiArg = {
  cursor?: string;
  /** All that overlap that date in the practice time zone, in one page. */
  date?: string;
  /** For a patient, their own by default. */
  patientId?: string;
  /** Upcoming is booked or checked in, and not yet over.
    
    * `upcoming` - upcoming
    * `past` - past */
  period?: "upcoming" | "past";
};
export type CreateAppointmentApiResponse = /** status 201  */ Appointment;
export type CreateAppointmentApiArg = {
  newAppointmentRequest: NewAppointmentRequest;
};
export type GetAppointmentApiResponse = /** status 200  */ Appointment;
export type GetAppointmentApiArg = {
  appointmentId: string;
};
export type UpdateAppointmentApiResponse = /** status 200  */ Appointment;
export type UpdateAppointmentApiArg = {
  appointmentId: string;
  patchedAppointmentChangeRequest: PatchedAppointmentChangeRequest;
};
export type ListReassignmentCandidatesApiResponse =
  /** status 200  */ CandidateList;
export type ListReassignmentCandidatesApiArg = {
  appointmentId: string;
};
export type ConfirmAttendanceApiResponse = /** status 200  */ Appointment;
export type ConfirmAttendanceApiArg = {
  appointmentId: string;
  confirmationRequest: ConfirmationRequest;
};
export type ClearConfirmationApiResponse = unknown;
export type ClearConfirmationApiArg = {
  appointmentId: string;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type SetPasswordApiResponse = /** status 200  */ Session;
export type SetPasswordApiArg = {
  newPasswordRequest: NewPasswordRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChangeRequest: PasswordChangeRequest;
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = {
  revocationRequest: RevocationRequest;
};
export type SignInApiResponse = /** status 200  */ Session;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type VerifyPasswordApiResponse = unknown;
export type VerifyPasswordApiArg = {
  passwordVerificationRequest: PasswordVerificationRequest;
};
export type AddDependantApiResponse = /** status 201  */ Dependant;
export type AddDependantApiArg = {
  newDependantRequest: NewDependantRequest;
};
export type ListDuplicatesApiResponse = /** status 200  */ DuplicatePage;
export type ListDuplicatesApiArg = {
  cursor?: string;
};
export type ListExamsApiResponse = /** status 200  */ ExamPage;
export type ListExamsApiArg = {
  cursor?: string;
  patientId: string;
};
export type CreateExamApiResponse = /** status 201  */ ExamDetails;
export type CreateExamApiArg = {
  newExamRequest: NewExamRequest;
};
export type GetExamApiResponse = /** status 200  */ ExamDetails;
export type GetExamApiArg = {
  examId: string;
};
export type MarkExamInErrorApiResponse = /** status 200  */ ExamDetails;
export type MarkExamInErrorApiArg = {
  examId: string;
};
export type GetPrescriptionPreviewApiResponse =
  /** status 200  */ PrescriptionPreview;
export type GetPrescriptionPreviewApiArg = {
  examId: string;
};
export type CorrectExamApiResponse = /** status 201  */ ExamDetails;
export type CorrectExamApiArg = {
  examId: string;
  examCorrectionRequest: ExamCorrectionRequest;
};
export type RequestExportApiResponse = /** status 202  */ Export;
export type RequestExportApiArg = void;
export type GetExportFileApiResponse = /** status 200  */ Blob;
export type GetExportFileApiArg = {
  exportId: string;
};
export type GetLatestExportApiResponse = /** status 200  */ LatestExport;
export type GetLatestExportApiArg = void;
export type RevokeGuardianshipApiResponse = unknown;
export type RevokeGuardianshipApiArg = {
  guardianshipId: string;
};
export type SetCareAccessApiResponse = unknown;
export type SetCareAccessApiArg = {
  guardianshipId: string;
  careAccessRequest: CareAccessRequest;
};
export type RenewGuardianshipApiResponse = unknown;
export type RenewGuardianshipApiArg = {
  guardianshipId: string;
};
export type GetHealthApiResponse = /** status 200  */ Health;
export type GetHealthApiArg = void;
export type ListHistoryEntriesApiResponse = /** status 200  */ HistoryEntryPage;
export type ListHistoryEntriesApiArg = {
  cursor?: string;
  /** For a patient, their own by default. */
  patientId?: string;
};
export type CreateHistoryEntryApiResponse = /** status 201  */ HistoryEntry;
export type CreateHistoryEntryApiArg = {
  newHistoryEntryRequest: NewHistoryEntryRequest;
};
export type MarkHistoryEntryInErrorApiResponse =
  /** status 200  */ HistoryEntry;
export type MarkHistoryEntryInErrorApiArg = {
  entryId: string;
};
export type ListImportsApiResponse = /** status 200  */ PatientImportPage;
export type ListImportsApiArg = {
  cursor?: string;
};
export type CreateImportApiResponse = /** status 201  */ ImportPreview;
export type CreateImportApiArg = {
  uploadRequest: UploadRequest;
};
export type GetImportApiResponse = /** status 200  */ PatientImport;
export type GetImportApiArg = {
  importId: string;
};
export type DiscardImportApiResponse = unknown;
export type DiscardImportApiArg = {
  importId: string;
};
export type ConfirmImportApiResponse = /** status 202  */ PatientImport;
export type ConfirmImportApiArg = {
  importId: string;
  importOptionsRequest: ImportOptionsRequest;
};
export type ListImportErrorsApiResponse = /** status 200  */ RowErrorPage;
export type ListImportErrorsApiArg = {
  cursor?: string;
  importId: string;
};
export type SetImportOptionsApiResponse = /** status 200  */ ImportPreview;
export type SetImportOptionsApiArg = {
  importId: string;
  importOptionsRequest: ImportOptionsRequest;
};
export type GetInvitationSummaryApiResponse =
  /** status 200  */ InvitationSummary;
export type GetInvitationSummaryApiArg = void;
export type SendInvitationsApiResponse = unknown;
export type SendInvitationsApiArg = void;
export type CancelInvitationsApiResponse = unknown;
export type CancelInvitationsApiArg = void;
export type ListInvitesApiResponse = /** status 200  */ InvitePage;
export type ListInvitesApiArg = {
  cursor?: string;
};
export type CreateInviteApiResponse = /** status 201  */ Invite;
export type CreateInviteApiArg = {
  newInviteRequest: NewInviteRequest;
};
export type RevokeInviteApiResponse = unknown;
export type RevokeInviteApiArg = {
  inviteId: string;
};
export type PreviewInviteApiResponse = /** status 200  */ InvitePreview;
export type PreviewInviteApiArg = {
  redemptionRequest: RedemptionRequest;
};
export type RedeemInviteApiResponse = /** status 200  */ Me;
export type RedeemInviteApiArg = {
  redemptionRequest: RedemptionRequest;
};
export type GetMeApiResponse = /** status 200  */ Me;
export type GetMeApiArg = void;
export type UpdatePreferencesApiResponse = /** status 200  */ Me;
export type UpdatePreferencesApiArg = {
  patchedPreferencesRequest: PatchedPreferencesRequest;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ListMessagesApiResponse = /** status 200  */ MessagePage;
export type ListMessagesApiArg = {
  cursor?: string;
  /** Whose inbox; by default the caller's own. */
  patientId?: string;
};
export type SendMessageApiResponse = /** status 201  */ Message;
export type SendMessageApiArg = {
  newMessageRequest: NewMessageRequest;
};
export type GetMessageApiResponse = /** status 200  */ Message;
export type GetMessageApiArg = {
  messageId: string;
  /** Whose inbox; by default the caller's own. */
  patientId?: string;
};
export type MarkMessageReadApiResponse = unknown;
export type MarkMessageReadApiArg = {
  messageId: string;
  /** Whose inbox; by default the caller's own. */
  patientId?: string;
};
export type GetAudienceApiResponse = /** status 200  */ Audience;
export type GetAudienceApiArg = void;
export type GetEmailQuotaApiResponse = /** status 200  */ EmailQuota;
export type GetEmailQuotaApiArg = void;
export type GetUnreadCountApiResponse = /** status 200  */ UnreadCount;
export type GetUnreadCountApiArg = {
  /** Whose inbox; by default the caller's own. */
  patientId?: string;
};
export type GetNotificationStateApiResponse =
  /** status 200  */ NotificationState;
export type GetNotificationStateApiArg = void;
export type ListOptometristsApiResponse = /** status 200  */ OptometristPage;
export type ListOptometristsApiArg = void;
export type CreateOptometristApiResponse = /** status 201  */ Optometrist;
export type CreateOptometristApiArg = {
  newOptometristRequest: NewOptometristRequest;
};
export type UpdateOptometristApiResponse = /** status 200  */ Optometrist;
export type UpdateOptometristApiArg = {
  optometristId: string;
  patchedOptometristValuesRequest: PatchedOptometristValuesRequest;
};
export type ListAffectedAppointmentsApiResponse =
  /** status 200  */ CountedAppointmentPage;
export type ListAffectedAppointmentsApiArg = {
  cursor?: string;
  optometristId: string;
};
export type GetAvailabilityApiResponse = /** status 200  */ Availability;
export type GetAvailabilityApiArg = {
  optometristId: string;
};
export type ReplaceWeeklyHoursApiResponse =
  /** status 200  */ AvailabilityEffects;
export type ReplaceWeeklyHoursApiArg = {
  optometristId: string;
  weeklyHoursRequest: WeeklyHoursRequest;
};
export type SetOptometristPhotoApiResponse = /** status 200  */ Photo;
export type SetOptometristPhotoApiArg = {
  optometristId: string;
  uploadRequest: UploadRequest;
};
export type RemoveOptometristPhotoApiResponse = unknown;
export type RemoveOptometristPhotoApiArg = {
  optometristId: string;
};
export type GetOptometristPhotoApiResponse = /** status 200  */ Blob;
export type GetOptometristPhotoApiArg = {
  optometristId: string;
  photoId: string;
};
export type ReassignUpcomingAppointmentsApiResponse =
  /** status 200  */ Reassignment;
export type ReassignUpcomingAppointmentsApiArg = {
  optometristId: string;
};
export type CreateTimeOffApiResponse = /** status 201  */ SavedTimeOff;
export type CreateTimeOffApiArg = {
  optometristId: string;
  newTimeOffRequest: NewTimeOffRequest;
};
export type UpdateTimeOffApiResponse = /** status 200  */ SavedTimeOff;
export type UpdateTimeOffApiArg = {
  optometristId: string;
  timeOffId: string;
  patchedTimeOffValuesRequest: PatchedTimeOffValuesRequest;
};
export type DeleteTimeOffApiResponse = /** status 200  */ AvailabilityEffects;
export type DeleteTimeOffApiArg = {
  optometristId: string;
  timeOffId: string;
};
export type ListUpcomingAppointmentsApiResponse =
  /** status 200  */ CountedAppointmentPage;
export type ListUpcomingAppointmentsApiArg = {
  cursor?: string;
  optometristId: string;
};
export type GetOverviewApiResponse = /** status 200  */ Overview;
export type GetOverviewApiArg = {
  /** Eight weeks that end, or start, with the current one.
    
    * `past` - past
    * `upcoming` - upcoming */
  period: "past" | "upcoming";
};
export type ListPatientsApiResponse = /** status 200  */ PatientSummaryPage;
export type ListPatientsApiArg = {
  archived?: boolean;
  cursor?: string;
  q?: string;
};
export type CreatePatientApiResponse = /** status 201  */ PatientRead;
export type CreatePatientApiArg = {
  newPatientRequest: NewPatientRequest;
};
export type GetPatientApiResponse = /** status 200  */ PatientDetailsRead;
export type GetPatientApiArg = {
  patientId: string;
};
export type UpdatePatientApiResponse = /** status 200  */ PatientRead;
export type UpdatePatientApiArg = {
  patientId: string;
  patchedPatientChangesRequest: PatchedPatientChangesRequest;
};
export type ListAuditEntriesApiResponse = /** status 200  */ AuditEntryPageRead;
export type ListAuditEntriesApiArg = {
  cursor?: string;
  patientId: string;
};
export type DeletePatientApiResponse = unknown;
export type DeletePatientApiArg = {
  patientId: string;
  patientDeletionRequest: PatientDeletionRequest;
};
export type CompareDuplicatesApiResponse = /** status 200  */ ComparisonRead;
export type CompareDuplicatesApiArg = {
  duplicateId: string;
  patientId: string;
};
export type DismissDuplicateApiResponse = unknown;
export type DismissDuplicateApiArg = {
  duplicateId: string;
  patientId: string;
};
export type MergePatientsApiResponse = unknown;
export type MergePatientsApiArg = {
  duplicateId: string;
  patientId: string;
  mergeRequest: MergeRequest;
};
export type GetRecordExportApiResponse = /** status 200  */ Blob;
export type GetRecordExportApiArg = {
  patientId: string;
};
export type GetNextExamApiResponse = /** status 200  */ NextExam;
export type GetNextExamApiArg = {
  patientId: string;
};
export type SetNextExamApiResponse = /** status 200  */ NextExam;
export type SetNextExamApiArg = {
  patientId: string;
  nextExamChangeRequest: NextExamChangeRequest;
};
export type GetPatientRecordApiResponse = /** status 200  */ PatientRecordRead;
export type GetPatientRecordApiArg = {
  patientId: string;
};
export type ListPlansApiResponse = /** status 200  */ PlanPage;
export type ListPlansApiArg = {
  cursor?: string;
  /** For a patient, their own by default. */
  patientId?: string;
};
export type SavePlanApiResponse = /** status 201  */ PlanDetails;
export type SavePlanApiArg = {
  planSaveRequest: PlanSaveRequest;
};
export type GetPlanApiResponse = /** status 200  */ PlanDetails;
export type GetPlanApiArg = {
  planId: string;
};
export type MarkPlanInErrorApiResponse = /** status 200  */ PlanDetails;
export type MarkPlanInErrorApiArg = {
  planId: string;
};
export type GetPracticeApiResponse = /** status 200  */ Practice;
export type GetPracticeApiArg = void;
export type UpdatePracticeApiResponse = /** status 200  */ Practice;
export type UpdatePracticeApiArg = {
  patchedPracticeValuesRequest: PatchedPracticeValuesRequest;
};
export type DeletePracticeApiResponse = unknown;
export type DeletePracticeApiArg = void;
export type GetSetupProgressApiResponse = /** status 200  */ SetupProgress;
export type GetSetupProgressApiArg = void;
export type CreatePracticeApiResponse = /** status 201  */ Practice;
export type CreatePracticeApiArg = {
  newPracticeRequest: NewPracticeRequest;
};
export type ListPrescriptionsApiResponse =
  /** status 200  */ PrescriptionPageRead;
export type ListPrescriptionsApiArg = {
  cursor?: string;
  /** For a patient, their own by default. */
  patientId?: string;
};
export type IssuePrescriptionApiResponse = /** status 201  */ PrescriptionRead;
export type IssuePrescriptionApiArg = {
  newPrescriptionRequest: NewPrescriptionRequest;
};
export type GetPrescriptionApiResponse = /** status 200  */ PrescriptionRead;
export type GetPrescriptionApiArg = {
  prescriptionId: string;
};
export type MarkPrescriptionInErrorApiResponse =
  /** status 200  */ PrescriptionRead;
export type MarkPrescriptionInErrorApiArg = {
  prescriptionId: string;
};
export type GetPrescriptionPdfApiResponse = /** status 200  */ Blob;
export type GetPrescriptionPdfApiArg = {
  prescriptionId: string;
};
export type ListRecallsApiResponse = /** status 200  */ RecallPage;
export type ListRecallsApiArg = {
  cursor?: string;
  overdue?: boolean;
};
export type DismissRecallApiResponse = unknown;
export type DismissRecallApiArg = {
  recallId: string;
};
export type GetDueVisitApiResponse = /** status 200  */ DueVisit;
export type GetDueVisitApiArg = {
  /** The caller's own by default. */
  patientId?: string;
};
export type GetScheduleApiResponse = /** status 200  */ Schedule;
export type GetScheduleApiArg = {
  date: string;
};
export type GetScheduleWeekApiResponse = /** status 200  */ ScheduleWeek;
export type GetScheduleWeekApiArg = {
  startDate: string;
};
export type ListServicesApiResponse = /** status 200  */ ServicePage;
export type ListServicesApiArg = void;
export type CreateServiceApiResponse = /** status 201  */ Service;
export type CreateServiceApiArg = {
  newServiceRequest: NewServiceRequest;
};
export type UpdateServiceApiResponse = /** status 200  */ Service;
export type UpdateServiceApiArg = {
  serviceId: string;
  patchedServiceValuesRequest: PatchedServiceValuesRequest;
};
export type ListSlotsApiResponse = /** status 200  */ SlotList;
export type ListSlotsApiArg = {
  date: string;
  /** The appointment being moved. It blocks no slot and keeps its service and length. */
  excludeAppointmentId?: string;
  /** List the first date from `date` on that has a slot, if there is one within 90 days. The search starts today if `date` is past or cannot be booked yet. */
  findFirstOpenDate?: boolean;
  /** Omit it for any optometrist. */
  optometristId?: string;
  serviceId: string;
};
export type ListSlotDaysApiResponse = /** status 200  */ SlotDays;
export type ListSlotDaysApiArg = {
  /** The appointment being moved. It blocks no slot and keeps its service and length. */
  excludeAppointmentId?: string;
  from: string;
  /** Omit it for any optometrist. */
  optometristId?: string;
  serviceId: string;
  /** Inclusive. */
  to: string;
};
export type ListNextOpeningsApiResponse = /** status 200  */ NextOpenings;
export type ListNextOpeningsApiArg = {
  /** The appointment being moved. It blocks no slot and keeps its service and length. */
  excludeAppointmentId?: string;
  /** Today by default. */
  fromDate?: string;
  /** Omit it for any optometrist. */
  optometristId?: string;
  serviceId: string;
};
export type ListStaffApiResponse = /** status 200  */ StaffMemberPage;
export type ListStaffApiArg = void;
export type RemoveStaffMemberApiResponse = unknown;
export type RemoveStaffMemberApiArg = {
  memberId: string;
};
export type TransferOwnershipApiResponse = /** status 200  */ StaffMember;
export type TransferOwnershipApiArg = {
  memberId: string;
};
export type ChangeStaffRoleApiResponse = /** status 200  */ StaffMember;
export type ChangeStaffRoleApiArg = {
  memberId: string;
  staffRoleRequest: StaffRoleRequest;
};
export type GetUnsubscribePageApiResponse = /** status 200  */ string;
export type GetUnsubscribePageApiArg = {
  token: string;
};
export type UnsubscribeApiResponse = /** status 200  */ string;
export type UnsubscribeApiArg = {
  subscribe?: boolean;
  token: string;
};
export type ListWaitlistEntriesApiResponse =
  /** status 200  */ WaitlistEntryPage;
export type ListWaitlistEntriesApiArg = {
  cursor?: string;
  /** For a patient, their own by default. */
  patientId?: string;
};
export type JoinWaitlistApiResponse = /** status 201  */ WaitlistEntry;
export type JoinWaitlistApiArg = {
  newWaitlistEntryRequest: NewWaitlistEntryRequest;
};
export type LeaveWaitlistApiResponse = unknown;
export type LeaveWaitlistApiArg = {
  entryId: string;
};
export type DeclineOfferApiResponse = unknown;
export type DeclineOfferApiArg = {
  offerId: string;
};
export type AcceptOfferApiResponse = /** status 200  */ Appointment;
export type AcceptOfferApiArg = {
  offerId: string;
};
export type GuardianContact = {
  name: string;
  phone: string;
};
export type Appointment = {
  id: string;
  patientId: string;
  patientName: string;
  /** Left out for patients. */
  patientPhone?: string;
  /** Null in a 201 response. */
  guardianContact?: GuardianContact | null;
  optometristId: string;
  optometristName: string;
  serviceId: string;
  serviceName: string;
  startAt: string;
  endAt: string;
  /** * `booked` - booked
   * `checked_in` - checked_in
   * `completed` - completed
   * `cancelled` - cancelled
   * `no_show` - no_show */
  status: "booked" | "checked_in" | "completed" | "cancelled" | "no_show";
  /** Empty for a guardian without care access, unless they booked the visit. */
  reason: string;
  reminderSentAt: string | null;
  /** When the patient said that they will attend. */
  confirmedAt: string | null;
  /** Incremented by each move, reassignment and cancellation. */
  revision: number;
  /** Whether the patient has read about the latest change, if staff moved or cancelled the appointment.
    
    * `unread` - unread
    * `read` - read */
  noticeStatus: ("unread" | "read" | null) | null;
  updatedAt: string;
  canCancel: boolean;
  canConfirm: boolean;
  canReschedule: boolean;
  /** The statuses that the caller may set now. */
  nextStatuses: (
    "booked" | "checked_in" | "completed" | "cancelled" | "no_show"
  )[];
};
export type AppointmentPage = {
  results: Appointment[];
  next: string | null;
};
export type Error = {
  code: string;
  /** Written for users. */
  message: string;
  /** One message per invalid field, keyed by its dotted path. */
  fields?: {
    [key: string]: string;
  };
};
export type NewAppointmentRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  startAt: string;
  /** Null means any optometrist. */
  optometristId?: string | null;
  /** Has an effect only for staff. */
  allowOutsideHours?: boolean;
  serviceId: string;
  /** For a patient, their own by default. */
  patientId?: string;
  reason?: string;
};
export type PatchedAppointmentChangeRequest = {
  startAt?: string;
  /** Null means any optometrist. */
  optometristId?: string | null;
  /** Has an effect only for staff. */
  allowOutsideHours?: boolean;
  /** * `booked` - booked
   * `checked_in` - checked_in
   * `completed` - completed
   * `cancelled` - cancelled
   * `no_show` - no_show */
  status?: "booked" | "checked_in" | "completed" | "cancelled" | "no_show";
};
export type Candidate = {
  optometristId: string;
  optometristName: string;
  /** * `free` - free
   * `outside_hours` - outside_hours
   * `busy` - busy */
  state: "free" | "outside_hours" | "busy";
};
export type CandidateList = {
  results: Candidate[];
  next: string | null;
};
export type ConfirmationRequest = {
  /** The start that the caller saw. */
  startAt: string;
};
export type CodeRequest = {
  email: string;
};
export type Session = {
  token: string;
};
export type NewPasswordRequest = {
  email: string;
  code: string;
  password: string;
};
export type PasswordChangeRequest = {
  currentPassword: string;
  newPassword: string;
};
export type RevocationRequest = {
  sessionId: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type PasswordVerificationRequest = {
  password: string;
};
export type Dependant = {
  guardianshipId: string;
  patientId: string;
  fullName: string;
  dateOfBirth: string;
  canReadCare: boolean;
  /** The first date without access. Null: until revoked. */
  endsOn: string | null;
};
export type NewDependantRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  fullName: string;
  dateOfBirth: string;
  phone?: string;
};
export type Duplicate = {
  id: string;
  fullName: string;
  dateOfBirth: string;
  email: string;
  phone: string;
  archived: boolean;
  /** The older record with this name and date of birth. */
  originalId: string;
};
export type DuplicatePage = {
  results: Duplicate[];
  next: string | null;
};
export type ExamEye = {
  sphere: number | null;
  cylinder: number | null;
  axis: number | null;
  add: number | null;
  prism: number | null;
  /** * `up` - up
   * `down` - down
   * `in` - in
   * `out` - out */
  prismBase: ("up" | "down" | "in" | "out" | null) | null;
  acuity: string | null;
};
export type Exam = {
  version: number;
  od: ExamEye;
  os: ExamEye;
  iopOd: number | null;
  iopOs: number | null;
  pupillaryDistance: number | null;
  notes: string;
  id: string;
  patientId: string;
  appointmentId: string | null;
  examDate: string;
  authorName: string;
  createdAt: string;
  enteredInErrorAt: string | null;
  enteredInErrorBy: string;
};
export type ExamPage = {
  results: Exam[];
  next: string | null;
};
export type ExamVersion = {
  version: number;
  od: ExamEye;
  os: ExamEye;
  iopOd: number | null;
  iopOs: number | null;
  pupillaryDistance: number | null;
  notes: string;
  authorName: string;
  createdAt: string;
};
export type ExamDetails = {
  version: number;
  od: ExamEye;
  os: ExamEye;
  iopOd: number | null;
  iopOs: number | null;
  pupillaryDistance: number | null;
  notes: string;
  id: string;
  patientId: string;
  appointmentId: string | null;
  examDate: string;
  authorName: string;
  createdAt: string;
  enteredInErrorAt: string | null;
  enteredInErrorBy: string;
  patientName: string;
  /** Newest first, including the current version. */
  versions: ExamVersion[];
};
export type ExamEyeValuesRequest = {
  /** A multiple of 0.25. */
  sphere?: number | null;
  /** A multiple of 0.25. */
  cylinder?: number | null;
  axis?: number | null;
  /** A multiple of 0.25. */
  add?: number | null;
  /** A multiple of 0.25. */
  prism?: number | null;
  /** * `up` - up
   * `down` - down
   * `in` - in
   * `out` - out */
  prismBase?: ("up" | "down" | "in" | "out" | null) | null;
  acuity?: string | null;
};
export type NewExamRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  od?: ExamEyeValuesRequest;
  os?: ExamEyeValuesRequest;
  iopOd?: number | null;
  iopOs?: number | null;
  /** A multiple of 0.5. */
  pupillaryDistance?: number | null;
  notes?: string;
  patientId: string;
  appointmentId?: string | null;
  /** Today in the practice time zone by default. */
  examDate?: string;
  /** Null for no recall. If left out, the patient’s date is kept. */
  nextExamDate?: string | null;
};
export type EyeRefraction = {
  sphere: number | null;
  cylinder: number | null;
  axis: number | null;
  add: number | null;
  prism: number | null;
  /** * `up` - up
   * `down` - down
   * `in` - in
   * `out` - out */
  prismBase: ("up" | "down" | "in" | "out" | null) | null;
};
export type SupersededPrescription = {
  id: string;
  issuedOn: string;
  expiresOn: string;
  remarks: string;
};
export type Obstacle = {
  /** * `exam_in_error` - exam_in_error
   * `exam_too_old` - exam_too_old
   * `no_refraction` - no_refraction
   * `no_license_number` - no_license_number
   * `no_practice_address` - no_practice_address
   * `no_practice_phone` - no_practice_phone */
  code:
    | "exam_in_error"
    | "exam_too_old"
    | "no_refraction"
    | "no_license_number"
    | "no_practice_address"
    | "no_practice_phone";
  message: string;
};
export type PrescriptionPreview = {
  patientId: string;
  patientName: string;
  examDate: string;
  examVersion: number;
  od: EyeRefraction;
  os: EyeRefraction;
  pupillaryDistance: number | null;
  licenseNumber: string;
  earliestExpiryDate: string;
  latestExpiryDate: string;
  supersedes: SupersededPrescription | null;
  /** A prescription can be issued only when this is empty. */
  obstacles: Obstacle[];
};
export type ExamCorrectionRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  od?: ExamEyeValuesRequest;
  os?: ExamEyeValuesRequest;
  iopOd?: number | null;
  iopOs?: number | null;
  /** A multiple of 0.5. */
  pupillaryDistance?: number | null;
  notes?: string;
  /** The version that the correction started from. */
  baseVersion: number;
};
export type Export = {
  id: string;
  /** `withdrawn`: a patient has been deleted since.
    
    * `building` - building
    * `ready` - ready
    * `failed` - failed
    * `withdrawn` - withdrawn */
  status: "building" | "ready" | "failed" | "withdrawn";
  sizeBytes: number | null;
  createdAt: string;
  expiresAt: string;
};
export type LatestExport = {
  export: Export | null;
};
export type CareAccessRequest = {
  canReadCare: boolean;
};
export type Health = {
  database: boolean;
  redis: boolean;
};
export type HistoryEntry = {
  id: string;
  /** * `condition` - condition
   * `surgery` - surgery
   * `medication` - medication
   * `allergy` - allergy
   * `family` - family */
  kind: "condition" | "surgery" | "medication" | "allergy" | "family";
  text: string;
  patientId: string;
  recordedAt: string;
  /** Left out for patients. */
  authorName?: string;
  /** Left out for patients. */
  enteredInErrorAt?: string | null;
  /** Left out for patients. */
  enteredInErrorBy?: string;
};
export type HistoryEntryPage = {
  results: HistoryEntry[];
  next: string | null;
};
export type NewHistoryEntryRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  patientId: string;
  /** * `condition` - condition
   * `surgery` - surgery
   * `medication` - medication
   * `allergy` - allergy
   * `family` - family */
  kind: "condition" | "surgery" | "medication" | "allergy" | "family";
  text: string;
  /** Today in the practice time zone by default. */
  recordedAt?: string;
};
export type PatientImport = {
  newCount: number;
  duplicateCount: number;
  invalidCount: number;
  id: string;
  fileName: string;
  /** * `draft` - draft
   * `running` - running
   * `completed` - completed
   * `failed` - failed */
  status: "draft" | "running" | "completed" | "failed";
  /** From 0 to 1. */
  progress: number;
  createdAt: string;
};
export type PatientImportPage = {
  results: PatientImport[];
  next: string | null;
};
export type ImportColumn = {
  index: number;
  letter: string;
  header: string;
  example: string;
};
export type ColumnMapping = {
  fullName: number | null;
  firstName: number | null;
  middleName: number | null;
  lastName: number | null;
  dateOfBirth: number | null;
  email: number | null;
  phone: number | null;
  otherPhone: number | null;
  deathDate: number | null;
  archived: number | null;
  status: number | null;
};
export type ImportOptions = {
  columns: ColumnMapping;
  /** * `day_first` - day_first
   * `month_first` - month_first */
  dateOrder: ("day_first" | "month_first" | null) | null;
  /** * `1900` - 1900
   * `2000` - 2000 */
  century: (1900 | 2000 | null) | null;
  /** Ignored for Unicode.
    
    * `cp1252` - cp1252
    * `cp1250` - cp1250
    * `cp1254` - cp1254
    * `cp1251` - cp1251
    * `mac-roman` - mac-roman */
  codePage?:
    ("cp1252" | "cp1250" | "cp1254" | "cp1251" | "mac-roman" | null) | null;
};
export type DateExample = {
  rowNumber: number;
  text: string;
  dayFirst: string | null;
  monthFirst: string | null;
};
export type NameReading = {
  /** * `cp1252` - cp1252
   * `cp1250` - cp1250
   * `cp1254` - cp1254
   * `cp1251` - cp1251
   * `mac-roman` - mac-roman */
  codePage: "cp1252" | "cp1250" | "cp1254" | "cp1251" | "mac-roman";
  text: string;
};
export type NameExample = {
  rowNumber: number;
  readings: NameReading[];
};
export type ImportRow = {
  rowNumber: number;
  fullName: string;
  dateOfBirth: string;
  email: string;
  phone: string;
  archived: boolean;
  /** * `new` - new
   * `duplicate` - duplicate */
  outcome: "new" | "duplicate";
};
export type RowError = {
  rowNumber: number;
  columnLetter: string;
  header: string;
  message: string;
};
export type ImportPreview = {
  newCount: number;
  duplicateCount: number;
  invalidCount: number;
  id: string;
  fileName: string;
  rowCount: number;
  columns: ImportColumn[];
  options: ImportOptions;
  missingFields: ("name" | "date_of_birth")[];
  /** The chosen order, or the only possible one. */
  dateOrder: string | null;
  /** A date that both orders can read. */
  orderExample: DateExample | null;
  /** A date that fits both centuries. */
  centuryExample: DateExample | null;
  /** A name whose letters depend on the code page. */
  nameExample: NameExample | null;
  /** False while a column, a date choice or the code page is missing. */
  isComplete: boolean;
  firstRows: ImportRow[];
  firstErrors: RowError[];
  errorCount: number;
};
export type UploadRequest = {
  file: Blob;
};
export type ColumnMappingRequest = {
  fullName: number | null;
  firstName: number | null;
  middleName: number | null;
  lastName: number | null;
  dateOfBirth: number | null;
  email: number | null;
  phone: number | null;
  otherPhone: number | null;
  deathDate: number | null;
  archived: number | null;
  status: number | null;
};
export type ImportOptionsRequest = {
  columns: ColumnMappingRequest;
  /** * `day_first` - day_first
   * `month_first` - month_first */
  dateOrder: ("day_first" | "month_first" | null) | null;
  /** * `1900` - 1900
   * `2000` - 2000 */
  century: (1900 | 2000 | null) | null;
  /** Ignored for Unicode.
    
    * `cp1252` - cp1252
    * `cp1250` - cp1250
    * `cp1254` - cp1254
    * `cp1251` - cp1251
    * `mac-roman` - mac-roman */
  codePage?:
    ("cp1252" | "cp1250" | "cp1254" | "cp1251" | "mac-roman" | null) | null;
};
export type RowErrorPage = {
  results: RowError[];
  next: string | null;
};
export type InvitationSummary = {
  /** Current patients with an address and no account. */
  uninvitedCount: number;
  waitingCount: number;
  sentCount: number;
  /** Emailed codes that can still be used. */
  openCodeCount: number;
  dailyLimit: number;
  remainingTodayCount: number;
};
export type Invite = {
  id: string;
  code: string;
  /** * `admin` - admin
   * `optometrist` - optometrist
   * `patient` - patient */
  role: "admin" | "optometrist" | "patient";
  targetId: string | null;
  targetName: string | null;
  forGuardian: boolean;
  expiresAt: string;
};
export type InvitePage = {
  results: Invite[];
  next: string | null;
};
export type NewInviteRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  /** * `admin` - admin
   * `optometrist` - optometrist
   * `patient` - patient */
  role: "admin" | "optometrist" | "patient";
  /** An existing patient record or optometrist profile. */
  targetId?: string | null;
  /** Invites a guardian of the patient `targetId`. */
  forGuardian?: boolean;
};
export type InvitePreview = {
  targetName: string | null;
  forGuardian: boolean;
};
export type RedemptionRequest = {
  code: string;
  fullName?: string;
  dateOfBirth?: string | null;
  /** `fullName` and `dateOfBirth` create a record for the caller's child. */
  forChild?: boolean;
  guardianName?: string;
  /** Saved together with `guardianName`. */
  guardianPhone?: string;
};
export type Account = {
  id: string;
  email: string;
};
export type Member = {
  id: string;
  /** * `admin` - admin
   * `optometrist` - optometrist
   * `patient` - patient */
  role: "admin" | "optometrist" | "patient";
  isOwner: boolean;
  patientId: string | null;
  optometristId: string | null;
  pushEnabled: boolean;
  emailEnabled: boolean;
  guardianPhone: string;
};
export type Practice = {
  id: string;
  name: string;
  timeZone: string;
  phone: string;
  address: string;
  reminderLeadHours: number;
  cancelCutoffHours: number;
  createdAt: string;
};
export type Me = {
  /** Can revoke the caller's token, but cannot authenticate. */
  sessionId: string;
  account: Account;
  member: Member | null;
  practice: Practice | null;
  dependants: Dependant[];
};
export type PatchedPreferencesRequest = {
  pushEnabled?: boolean;
  emailEnabled?: boolean;
  /** Staff call it if the caller has no patient record. */
  guardianPhone?: string;
};
export type MessageDelivery = {
  recipientName: string | null;
  senderName: string;
  recipientCount: number;
  readCount: number;
};
export type Message = {
  id: string;
  /** `message` if an admin wrote it; otherwise the kind of automatic notice. */
  kind: string;
  /** Null: everyone. */
  recipientPatientId: string | null;
  appointmentId: string | null;
  subject: string;
  body: string;
  sentAt: string;
  /** Only in a patient's inbox. */
  readAt?: string | null;
  /** Only for admins. */
  delivery?: MessageDelivery;
};
export type MessagePage = {
  results: Message[];
  next: string | null;
};
export type NewMessageRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  /** Null sends a broadcast. */
  recipientPatientId: string | null;
  subject: string;
  body: string;
};
export type Audience = {
  recipientCount: number;
  /** The recipients with an account or a guardian. */
  accountCount: number;
};
export type EmailQuota = {
  dailyLimit: number;
  remainingCount: number;
  /** Queued emails that do not fit into today's quota. */
  waitingCount: number;
};
export type UnreadCount = {
  unreadCount: number;
  /** For the caller's other patients, without broadcasts. */
  otherUnreadCount: number;
};
export type Push = {
  id: string;
  title: string;
  body: string;
  /** What a tap opens. */
  target: {
    [key: string]: string;
  };
};
export type LocalReminder = {
  /** Also the id of the server's push for this reminder. */
  id: string;
  appointmentId: string;
  patientId: string;
  /** May be in the past. */
  fireAt: string;
};
export type NotificationState = {
  pushes: Push[];
  reminders: LocalReminder[];
};
export type Optometrist = {
  id: string;
  displayName: string;
  specialties: string[];
  yearsExperience: number;
  bio: string;
  licenseNumber: string;
  serviceIds: string[];
  active: boolean;
  photoId: string | null;
  hasAccount: boolean;
};
export type OptometristPage = {
  results: Optometrist[];
  next: string | null;
};
export type NewOptometristRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  displayName: string;
  specialties?: string[];
  yearsExperience?: number;
  bio?: string;
  licenseNumber?: string;
  serviceIds?: string[];
  active?: boolean;
  /** Links the calling admin to this profile, or unlinks. */
  isMe?: boolean;
};
export type PatchedOptometristValuesRequest = {
  displayName?: string;
  specialties?: string[];
  yearsExperience?: number;
  bio?: string;
  licenseNumber?: string;
  serviceIds?: string[];
  active?: boolean;
  /** Links the calling admin to this profile, or unlinks. */
  isMe?: boolean;
};
export type CountedAppointmentPage = {
  results: Appointment[];
  next: string | null;
  /** Across all pages. */
  count: number;
};
export type HoursRange = {
  /** 0 is Monday. */
  weekday: number;
  start: string;
  end: string;
};
export type UpcomingTimeOff = {
  id: string;
  startAt: string;
  endAt: string;
  note: string;
  /** The booked visits that overlap it. */
  affectedCount: number;
};
export type Availability = {
  optometristName: string;
  weeklyHours: HoursRange[];
  /** The periods that have not ended, earliest first. */
  timeOff: UpcomingTimeOff[];
  /** The affected visits that overlap no time off. */
  outsideHoursCount: number;
};
export type PreviewDay = {
  date: string;
  starts: string[];
};
export type SlotPreview = {
  /** The optometrist's shortest active service. */
  serviceName: string;
  durationMin: number;
  /** Seven dates, from today or from the start of the time off. */
  days: PreviewDay[];
};
export type AvailabilityEffects = {
  /** Null if the optometrist cannot be booked. */
  openSlots: SlotPreview | null;
  /** The first page of `listAffectedAppointments`. */
  affectedAppointments: CountedAppointmentPage;
};
export type HoursRangeRequest = {
  /** 0 is Monday. */
  weekday: number;
  start: string;
  end: string;
};
export type WeeklyHoursRequest = {
  weeklyHours: HoursRangeRequest[];
  /** The hours before the edit. */
  baseWeeklyHours?: HoursRangeRequest[];
};
export type Photo = {
  photoId: string;
};
export type Reassignment = {
  reassignedCount: number;
  /** The batch was full: repeat the request to continue. */
  hasMore: boolean;
};
export type SavedTimeOff = {
  id: string;
  startAt: string;
  endAt: string;
  note: string;
  /** Null if the optometrist cannot be booked. */
  openSlots: SlotPreview | null;
  /** The first page of `listAffectedAppointments`. */
  affectedAppointments: CountedAppointmentPage;
};
export type NewTimeOffRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  startAt: string;
  /** Exclusive: a whole day ends at the next midnight. */
  endAt: string;
  /** Never shown to patients. */
  note?: string;
};
export type PatchedTimeOffValuesRequest = {
  startAt?: string;
  /** Exclusive: a whole day ends at the next midnight. */
  endAt?: string;
  /** Never shown to patients. */
  note?: string;
};
export type Figures = {
  /** Booked, checked-in and completed visits. */
  visitCount: number;
  /** No-shows over no-shows and arrivals, 0 to 1. */
  noShowRate: number | null;
  /** The time of uncancelled appointments over weekly hours minus time off, 0 to 1. */
  bookedShare: number | null;
  /** By due date, if the patient is neither booked nor seen. */
  recallsDueCount: number;
};
export type Series = {
  total: Figures;
  /** In the order of `weekStarts`. */
  weeks: Figures[];
};
export type OptometristSeries = {
  total: Figures;
  /** In the order of `weekStarts`. */
  weeks: Figures[];
  id: string;
  displayName: string;
};
export type Overview = {
  /** Mondays in the practice time zone. */
  weekStarts: string[];
  practice: Series;
  optometrists: OptometristSeries[];
};
export type PatientSummary = {
  id: string;
  fullName: string;
  dateOfBirth: string;
  email: string;
  phone: string;
  archived: boolean;
};
export type PatientSummaryPage = {
  results: PatientSummary[];
  next: string | null;
};
export type Patient = {
  id: string;
  fullName: string;
  dateOfBirth: string;
  email: string;
  phone: string;
  archived: boolean;
  createdAt: string;
};
export type PatientRead = {
  id: string;
  fullName: string;
  dateOfBirth: string;
  email: string;
  phone: string;
  archived: boolean;
  createdAt: string;
  hasAccount: boolean;
};
export type NewPatientRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  fullName: string;
  dateOfBirth: string;
  email?: string;
  phone?: string;
  allowDuplicate?: boolean;
};
export type PatientDetails = {
  id: string;
  fullName: string;
  dateOfBirth: string;
  email: string;
  phone: string;
  archived: boolean;
  createdAt: string;
  /** Only for staff. */
  hasCareGuardian?: boolean;
};
export type PatientDetailsRead = {
  id: string;
  fullName: string;
  dateOfBirth: string;
  email: string;
  phone: string;
  archived: boolean;
  createdAt: string;
  hasAccount: boolean;
  /** Only for staff. */
  hasCareGuardian?: boolean;
};
export type PatchedPatientChangesRequest = {
  fullName?: string;
  dateOfBirth?: string;
  email?: string;
  phone?: string;
  archived?: boolean;
};
export type AuditEntry = {
  id: number;
  actorName: string;
  action: string;
  subject: string;
  createdAt: string;
};
export type AuditEntryRead = {
  id: number;
  actorName: string;
  action: string;
  subject: string;
  description: string;
  createdAt: string;
};
export type AuditEntryPage = {
  results: AuditEntry[];
  next: string | null;
};
export type AuditEntryPageRead = {
  results: AuditEntryRead[];
  next: string | null;
};
export type PatientDeletionRequest = {
  confirmedName: string;
};
export type RecordSummary = {
  patient: Patient;
  accountEmail: string | null;
  guardianEmails: string[];
  visitCount: number;
  upcomingVisitCount: number;
  lastVisitAt: string | null;
  examCount: number;
  historyCount: number;
  planCount: number;
  prescriptionCount: number;
};
export type RecordSummaryRead = {
  patient: PatientRead;
  accountEmail: string | null;
  guardianEmails: string[];
  visitCount: number;
  upcomingVisitCount: number;
  lastVisitAt: string | null;
  examCount: number;
  historyCount: number;
  planCount: number;
  prescriptionCount: number;
};
export type Comparison = {
  record: RecordSummary;
  duplicate: RecordSummary;
};
export type ComparisonRead = {
  record: RecordSummaryRead;
  duplicate: RecordSummaryRead;
};
export type MergeRequest = {
  /** The details to take from the duplicate. The others stay as they are. */
  fieldsFromDuplicate: ("fullName" | "email" | "phone" | "archived")[];
};
export type NextExam = {
  dueDate: string | null;
  /** * `none` - none
   * `scheduled` - scheduled
   * `due` - due
   * `overdue` - overdue
   * `booked` - booked
   * `seen` - seen
   * `dismissed` - dismissed */
  state:
    "none" | "scheduled" | "due" | "overdue" | "booked" | "seen" | "dismissed";
  /** Whether completing a visit today should propose a new date. */
  needsDate: boolean;
};
export type NextExamChangeRequest = {
  /** Null for no recall. */
  dueDate: string | null;
  /** The visit at which the date was chosen. */
  appointmentId?: string;
};
export type HistoryHighlight = {
  id: string;
  /** * `condition` - condition
   * `surgery` - surgery
   * `medication` - medication
   * `allergy` - allergy
   * `family` - family */
  kind: "condition" | "surgery" | "medication" | "allergy" | "family";
  text: string;
};
export type Guardianship = {
  id: string;
  patientId: string;
  patientName: string;
  guardianName: string;
  guardianEmail: string;
  guardianPhone: string;
  canReadCare: boolean;
  /** The first date without access. Null: until revoked. */
  endsOn: string | null;
  hasEnded: boolean;
  canRenew: boolean;
  /** Revoking also removes the guardian's address from the record. */
  sharesEmail: boolean;
};
export type TrendPoint = {
  date: string;
  od: number | null;
  os: number | null;
};
export type PatientRecord = {
  patient: Patient;
  /** A record with the same name and date of birth. */
  duplicateId: string | null;
  /** Every allergy, then the family history. */
  highlights: HistoryHighlight[];
  /** Links to guardians and to dependants. */
  guardianships: Guardianship[];
  latestRefraction: Exam | null;
  pressureTrend: TrendPoint[];
  sphericalEquivalentTrend: TrendPoint[];
};
export type PatientRecordRead = {
  patient: PatientRead;
  /** A record with the same name and date of birth. */
  duplicateId: string | null;
  /** Every allergy, then the family history. */
  highlights: HistoryHighlight[];
  /** Links to guardians and to dependants. */
  guardianships: Guardianship[];
  latestRefraction: Exam | null;
  pressureTrend: TrendPoint[];
  sphericalEquivalentTrend: TrendPoint[];
};
export type PlanItem = {
  id: string;
  text: string;
  dueDate: string | null;
  done: boolean;
};
export type FollowUpVisit = {
  id: string;
  startAt: string;
  /** * `booked` - booked
   * `checked_in` - checked_in
   * `completed` - completed
   * `cancelled` - cancelled
   * `no_show` - no_show */
  status: "booked" | "checked_in" | "completed" | "cancelled" | "no_show";
};
export type FollowUp = {
  visit: FollowUpVisit | null;
  /** Set while the caller cannot book that date. */
  bookingOpensOn: string | null;
};
export type Plan = {
  title: string;
  diagnosis: string;
  goals: string;
  items: PlanItem[];
  /** * `draft` - draft
   * `active` - active
   * `completed` - completed */
  status: "draft" | "active" | "completed";
  followUpDate: string | null;
  /** Who saved this version. */
  optometristId: string;
  optometristName: string;
  updatedAt: string;
  id: string;
  patientId: string;
  /** Left out for patients. */
  version?: number;
  /** Left out for patients. */
  publishedVersion?: number | null;
  /** Left out for patients. */
  enteredInErrorAt?: string | null;
  /** Left out for patients. */
  enteredInErrorBy?: string;
  followUp: FollowUp;
};
export type PlanPage = {
  results: Plan[];
  next: string | null;
};
export type PlanVersion = {
  title: string;
  diagnosis: string;
  goals: string;
  items: PlanItem[];
  /** * `draft` - draft
   * `active` - active
   * `completed` - completed */
  status: "draft" | "active" | "completed";
  followUpDate: string | null;
  /** Who saved this version. */
  optometristId: string;
  optometristName: string;
  updatedAt: string;
  version: number;
};
export type PlanDetails = {
  title: string;
  diagnosis: string;
  goals: string;
  items: PlanItem[];
  /** * `draft` - draft
   * `active` - active
   * `completed` - completed */
  status: "draft" | "active" | "completed";
  followUpDate: string | null;
  /** Who saved this version. */
  optometristId: string;
  optometristName: string;
  updatedAt: string;
  id: string;
  patientId: string;
  /** Left out for patients. */
  version?: number;
  /** Left out for patients. */
  publishedVersion?: number | null;
  /** Left out for patients. */
  enteredInErrorAt?: string | null;
  /** Left out for patients. */
  enteredInErrorBy?: string;
  patientName: string;
  /** Newest first, including the current version. */
  versions: PlanVersion[];
};
export type PlanItemValuesRequest = {
  /** Send an existing item's id back unchanged. */
  id?: string;
  text: string;
  dueDate?: string | null;
  done?: boolean;
};
export type PlanSaveRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  patientId: string;
  /** Left out for a new plan, which takes `id` as its own. */
  planId?: string;
  /** The version that was edited. */
  baseVersion?: number;
  title: string;
  diagnosis?: string;
  goals?: string;
  items?: PlanItemValuesRequest[];
  /** * `draft` - draft
   * `active` - active
   * `completed` - completed */
  status: "draft" | "active" | "completed";
  followUpDate?: string | null;
};
export type PatchedPracticeValuesRequest = {
  name?: string;
  timeZone?: string;
  phone?: string;
  address?: string;
  reminderLeadHours?: number;
  cancelCutoffHours?: number;
};
export type SetupProgress = {
  /** An active service exists. */
  hasService: boolean;
  /** An active profile, if one exists. */
  optometristId: string | null;
  /** An active optometrist has hours and offers an active service. */
  isBookable: boolean;
  /** A patient has an account or a pending invite. */
  hasInvitedPatient: boolean;
  hasPatients: boolean;
};
export type NewPracticeRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  name: string;
  timeZone: string;
  phone?: string;
  address?: string;
  reminderLeadHours?: number;
  cancelCutoffHours?: number;
};
export type Prescription = {
  id: string;
  patientId: string;
  patientName: string;
  od: EyeRefraction;
  os: EyeRefraction;
  pupillaryDistance: number | null;
  remarks: string;
  examDate: string;
  issuedOn: string;
  expiresOn: string;
  supersededOn: string | null;
  prescriberName: string;
  licenseNumber: string;
  /** Left out for patients. */
  examId?: string;
  /** Left out for patients. */
  examCorrected?: boolean;
  /** Left out for patients. */
  enteredInErrorAt?: string | null;
  /** Left out for patients. */
  enteredInErrorBy?: string;
};
export type PrescriptionRead = {
  id: string;
  patientId: string;
  patientName: string;
  /** * `valid` - valid
   * `expired` - expired
   * `superseded` - superseded
   * `entered_in_error` - entered_in_error */
  status: "valid" | "expired" | "superseded" | "entered_in_error";
  od: EyeRefraction;
  os: EyeRefraction;
  pupillaryDistance: number | null;
  remarks: string;
  examDate: string;
  issuedOn: string;
  expiresOn: string;
  supersededOn: string | null;
  prescriberName: string;
  licenseNumber: string;
  /** Left out for patients. */
  examId?: string;
  /** Left out for patients. */
  examCorrected?: boolean;
  /** Left out for patients. */
  enteredInErrorAt?: string | null;
  /** Left out for patients. */
  enteredInErrorBy?: string;
};
export type PrescriptionPage = {
  results: Prescription[];
  next: string | null;
};
export type PrescriptionPageRead = {
  results: PrescriptionRead[];
  next: string | null;
};
export type NewPrescriptionRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  examId: string;
  /** The version of the exam that the prescriber saw. */
  examVersion: number;
  /** The exam's latest prescription, if it has one. */
  supersedesId?: string | null;
  expiresOn: string;
  remarks?: string;
};
export type Recall = {
  id: string;
  dueDate: string;
  /** The plan to follow up, or null for the next exam. */
  planId: string | null;
  optometristId: string | null;
  notifiedAt: string | null;
  patientId: string;
  patientName: string;
  patientPhone: string;
  guardianContact: GuardianContact | null;
};
export type RecallPage = {
  results: Recall[];
  next: string | null;
};
export type DueVisit = {
  /** Null unless the patient should book now. */
  dueDate: string | null;
};
export type WorkingPeriod = {
  startAt: string;
  endAt: string;
};
export type TimeOff = {
  id: string;
  startAt: string;
  endAt: string;
  note: string;
};
export type ScheduleColumn = {
  optometristId: string;
  optometristName: string;
  active: boolean;
  /** The weekly hours minus time off, within the date. */
  working: WorkingPeriod[];
  /** May extend beyond the date. */
  timeOff: TimeOff[];
};
export type Schedule = {
  columns: ScheduleColumn[];
};
export type ScheduleWeek = {
  dates: string[];
};
export type Service = {
  id: string;
  name: string;
  durationMin: number;
  active: boolean;
};
export type ServicePage = {
  results: Service[];
  next: string | null;
};
export type NewServiceRequest = {
  /** Chosen by the client, so that a retry has no second effect. */
  id?: string;
  name: string;
  durationMin: number;
  active?: boolean;
};
export type PatchedServiceValuesRequest = {
  name?: string;
  durationMin?: number;
  active?: boolean;
};
export type Slot = {
  startAt: string;
  endAt: string;
};
export type SlotList = {
  /** The date of `slots`. */
  date: string;
  slots: Slot[];
  /** A patient cannot cancel or move a visit that starts at or before this instant. */
  cutoffBoundary: string;
};
export type SlotDays = {
  dates: string[];
  /** Null for staff, who have no limit. */
  lastBookableDate: string | null;
};
export type Opening = {
  optometristId: string;
  startAt: string;
};
export type NextOpenings = {
  /** Earliest first. An optometrist without an opening is left out. */
  openings: Opening[];
  /** Set when `fromDate` cannot be booked yet. */
  bookingOpensOn: string | null;
};
export type StaffMember = {
  id: string;
  displayName: string;
  email: string;
  /** * `admin` - admin
   * `optometrist` - optometrist */
  role: "admin" | "optometrist";
  isOwner: boolean;
  optometristId: string | null;
};
export type StaffMemberPage = {
  results: StaffMember[];
  next: string | null;
};
export type StaffRoleRequest = {
  /** * `admin` - admin
   * `optometrist` - optometrist */
  role: "admin" | "optometrist";
};
export type WaitlistOffer = {
  id: string;
  startAt: string;
  optometristName: string;
  /** False once the time is taken. */
  isOpen: boolean;
  /** Whether the patient could not cancel or move it. */
  isInsideCutoff: boolean;
};
export type WaitlistEntry = {
  id: string;
  patientId: string;
  patientName: string;
  /** Left out for patients. */
  patientPhone?: string;
  guardianContact?: GuardianContact | null;
  serviceId: string;
  serviceName: string;
  /** Null means any optometrist. */
  optometristName: string | null;
  appointmentId: string | null;
  appointmentStartAt: string | null;
  fromDate: string | null;
  createdAt: string;
  offers: WaitlistOffer[];
};
export type WaitlistEntryPage = {
  results: WaitlistEntry[];
  next: string | null;
};
export type NewWaitlistEntryRequest = {
  /** The visit for which an earlier time is sought. */
  appointmentId?: string;
  /** The service, for a patient without a booking. */
  serviceId?: string;
  /** With `serviceId`. The caller's own by default. */
  patientId?: string;
  /** With `serviceId`. The first date that suits. */
  fromDate?: string;
  /** Null means any optometrist. */
  optometristId?: string | null;
};
