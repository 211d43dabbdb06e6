export declare const addTagTypes: readonly ["auth", "health", "invites", "me", "optometrists", "slots", "staff", "practice", "appointments", "services"];
declare const injectedRtkApi: import("@reduxjs/toolkit/query").Api<(request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, import("@reduxjs/toolkit/query").UpdateDefinitions<{}, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", never> & {
    requestCode: import("@reduxjs/toolkit/query").MutationDefinition<RequestCodeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>;
    setPassword: import("@reduxjs/toolkit/query").MutationDefinition<SetPasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Session, "api", any>;
    changePassword: import("@reduxjs/toolkit/query").MutationDefinition<ChangePasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>;
    signIn: import("@reduxjs/toolkit/query").MutationDefinition<SignInApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Session, "api", any>;
    signOut: import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>;
    verifyPassword: import("@reduxjs/toolkit/query").MutationDefinition<VerifyPasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>;
    getHealth: import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Health, "api", any>;
    listInvites: import("@reduxjs/toolkit/query").QueryDefinition<ListInvitesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", InvitePage, "api", any>;
    createInvite: import("@reduxjs/toolkit/query").MutationDefinition<CreateInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Invite, "api", any>;
    revokeInvite: import("@reduxjs/toolkit/query").MutationDefinition<RevokeInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>;
    redeemInvite: import("@reduxjs/toolkit/query").MutationDefinition<RedeemInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>;
    getMe: import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>;
    updatePreferences: import("@reduxjs/toolkit/query").MutationDefinition<UpdatePreferencesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>;
    deleteAccount: import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>;
    listOptometrists: import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", OptometristPage, "api", any>;
    createOptometrist: import("@reduxjs/toolkit/query").MutationDefinition<CreateOptometristApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Optometrist, "api", any>;
    updateOptometrist: import("@reduxjs/toolkit/query").MutationDefinition<UpdateOptometristApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Optometrist, "api", any>;
    getPractice: import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>;
    updatePractice: import("@reduxjs/toolkit/query").MutationDefinition<UpdatePracticeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>;
    deletePractice: import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>;
    createPractice: import("@reduxjs/toolkit/query").MutationDefinition<CreatePracticeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>;
    listServices: import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", ServicePage, "api", any>;
    createService: import("@reduxjs/toolkit/query").MutationDefinition<CreateServiceApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Service, "api", any>;
    updateService: import("@reduxjs/toolkit/query").MutationDefinition<UpdateServiceApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Service, "api", any>;
    listStaff: import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMemberPage, "api", any>;
    removeStaffMember: import("@reduxjs/toolkit/query").MutationDefinition<RemoveStaffMemberApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>;
    transferOwnership: import("@reduxjs/toolkit/query").MutationDefinition<TransferOwnershipApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMember, "api", any>;
    changeStaffRole: import("@reduxjs/toolkit/query").MutationDefinition<ChangeStaffRoleApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMember, "api", any>;
}, "api", "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", import("@reduxjs/toolkit/query/react").ReactApiModules>;
export { injectedRtkApi as generatedApi };
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
    codeRequest: CodeRequest;
};
export type SetPasswordApiResponse = Session;
export type SetPasswordApiArg = {
    newPasswordRequest: NewPasswordRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
    passwordChangeRequest: PasswordChangeRequest;
};
export type SignInApiResponse = Session;
export type SignInApiArg = {
    signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type VerifyPasswordApiResponse = unknown;
export type VerifyPasswordApiArg = {
    passwordVerificationRequest: PasswordVerificationRequest;
};
export type GetHealthApiResponse = Health;
export type GetHealthApiArg = void;
export type ListInvitesApiResponse = InvitePage;
export type ListInvitesApiArg = {
    cursor?: string;
};
export type CreateInviteApiResponse = Invite;
export type CreateInviteApiArg = {
    newInviteRequest: NewInviteRequest;
};
export type RevokeInviteApiResponse = unknown;
export type RevokeInviteApiArg = {
    inviteId: string;
};
export type RedeemInviteApiResponse = Me;
export type RedeemInviteApiArg = {
    redemptionRequest: RedemptionRequest;
};
export type GetMeApiResponse = Me;
export type GetMeApiArg = void;
export type UpdatePreferencesApiResponse = Me;
export type UpdatePreferencesApiArg = {
    patchedPreferencesRequest: PatchedPreferencesRequest;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ListOptometristsApiResponse = OptometristPage;
export type ListOptometristsApiArg = void;
export type CreateOptometristApiResponse = Optometrist;
export type CreateOptometristApiArg = {
    newOptometristRequest: NewOptometristRequest;
};
export type UpdateOptometristApiResponse = Optometrist;
export type UpdateOptometristApiArg = {
    optometristId: string;
    patchedOptometristValuesRequest: PatchedOptometristValuesRequest;
};
export type GetPracticeApiResponse = Practice;
export type GetPracticeApiArg = void;
export type UpdatePracticeApiResponse = Practice;
export type UpdatePracticeApiArg = {
    patchedPracticeValuesRequest: PatchedPracticeValuesRequest;
};
export type DeletePracticeApiResponse = unknown;
export type DeletePracticeApiArg = void;
export type CreatePracticeApiResponse = Practice;
export type CreatePracticeApiArg = {
    newPracticeRequest: NewPracticeRequest;
};
export type ListServicesApiResponse = ServicePage;
export type ListServicesApiArg = void;
export type CreateServiceApiResponse = Service;
export type CreateServiceApiArg = {
    newServiceRequest: NewServiceRequest;
};
export type UpdateServiceApiResponse = Service;
export type UpdateServiceApiArg = {
    serviceId: string;
    patchedServiceValuesRequest: PatchedServiceValuesRequest;
};
export type ListStaffApiResponse = StaffMemberPage;
export type ListStaffApiArg = void;
export type RemoveStaffMemberApiResponse = unknown;
export type RemoveStaffMemberApiArg = {
    memberId: string;
};
export type TransferOwnershipApiResponse = StaffMember;
export type TransferOwnershipApiArg = {
    memberId: string;
};
export type ChangeStaffRoleApiResponse = StaffMember;
export type ChangeStaffRoleApiArg = {
    memberId: string;
    staffRoleRequest: StaffRoleRequest;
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
export type SignInRequest = {
    email: string;
    password: string;
};
export type PasswordVerificationRequest = {
    password: string;
};
export type Health = {
    database: boolean;
    redis: boolean;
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
    account: Account;
    member: Member | null;
    practice: Practice | null;
};
export type RedemptionRequest = {
    code: string;
    fullName?: string;
    dateOfBirth?: string | null;
};
export type PatchedPreferencesRequest = {
    pushEnabled?: boolean;
    emailEnabled?: boolean;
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
export type PatchedPracticeValuesRequest = {
    name?: string;
    timeZone?: string;
    phone?: string;
    address?: string;
    reminderLeadHours?: number;
    cancelCutoffHours?: number;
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
    /** A multiple of 5. */
    durationMin: number;
    active?: boolean;
};
export type PatchedServiceValuesRequest = {
    name?: string;
    /** A multiple of 5. */
    durationMin?: number;
    active?: boolean;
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
export declare const useRequestCodeMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<RequestCodeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<RequestCodeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: RequestCodeApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<RequestCodeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>, R & {
    originalArgs?: RequestCodeApiArg | undefined;
    reset: () => void;
}], useSetPasswordMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<SetPasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Session, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<SetPasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Session, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: SetPasswordApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<SetPasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Session, "api", any>>, R & {
    originalArgs?: SetPasswordApiArg | undefined;
    reset: () => void;
}], useChangePasswordMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<ChangePasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<ChangePasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: ChangePasswordApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<ChangePasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>, R & {
    originalArgs?: ChangePasswordApiArg | undefined;
    reset: () => void;
}], useSignInMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<SignInApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Session, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<SignInApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Session, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: SignInApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<SignInApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Session, "api", any>>, R & {
    originalArgs?: SignInApiArg | undefined;
    reset: () => void;
}], useSignOutMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: void) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>, R & {
    originalArgs?: void | undefined;
    reset: () => void;
}], useVerifyPasswordMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<VerifyPasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<VerifyPasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: VerifyPasswordApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<VerifyPasswordApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>, R & {
    originalArgs?: VerifyPasswordApiArg | undefined;
    reset: () => void;
}], useGetHealthQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Health, "api", any>>>(arg: void | typeof import("@reduxjs/toolkit/query").skipToken, options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Health, "api", any>> & {
    skip?: boolean;
    refetchOnMountOrArgChange?: boolean | number;
} & {
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Health, "api", any>>) => R) | undefined;
}) | undefined) => R & {
    refetch: () => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Health, "api", any>>;
}, useLazyGetHealthQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Health, "api", any>>>(options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Health, "api", any>> & Omit<{
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Health, "api", any>>) => R) | undefined;
}, "skip">) | undefined) => [(arg: void, preferCacheValue?: boolean) => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Health, "api", any>>, R & {
    reset: () => void;
}, {
    lastArg: void;
}], useListInvitesQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<ListInvitesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", InvitePage, "api", any>>>(arg: ListInvitesApiArg | typeof import("@reduxjs/toolkit/query").skipToken, options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<ListInvitesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", InvitePage, "api", any>> & {
    skip?: boolean;
    refetchOnMountOrArgChange?: boolean | number;
} & {
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<ListInvitesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", InvitePage, "api", any>>) => R) | undefined;
}) | undefined) => R & {
    refetch: () => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<ListInvitesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", InvitePage, "api", any>>;
}, useLazyListInvitesQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<ListInvitesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", InvitePage, "api", any>>>(options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<ListInvitesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", InvitePage, "api", any>> & Omit<{
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<ListInvitesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", InvitePage, "api", any>>) => R) | undefined;
}, "skip">) | undefined) => [(arg: ListInvitesApiArg, preferCacheValue?: boolean) => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<ListInvitesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", InvitePage, "api", any>>, R & {
    reset: () => void;
}, {
    lastArg: ListInvitesApiArg;
}], useCreateInviteMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreateInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Invite, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreateInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Invite, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: CreateInviteApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreateInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Invite, "api", any>>, R & {
    originalArgs?: CreateInviteApiArg | undefined;
    reset: () => void;
}], useRevokeInviteMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<RevokeInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<RevokeInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: RevokeInviteApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<RevokeInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>, R & {
    originalArgs?: RevokeInviteApiArg | undefined;
    reset: () => void;
}], useRedeemInviteMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<RedeemInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<RedeemInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: RedeemInviteApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<RedeemInviteApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>, R & {
    originalArgs?: RedeemInviteApiArg | undefined;
    reset: () => void;
}], useGetMeQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>>(arg: void | typeof import("@reduxjs/toolkit/query").skipToken, options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>> & {
    skip?: boolean;
    refetchOnMountOrArgChange?: boolean | number;
} & {
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>) => R) | undefined;
}) | undefined) => R & {
    refetch: () => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>;
}, useLazyGetMeQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>>(options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>> & Omit<{
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>) => R) | undefined;
}, "skip">) | undefined) => [(arg: void, preferCacheValue?: boolean) => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>, R & {
    reset: () => void;
}, {
    lastArg: void;
}], useUpdatePreferencesMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdatePreferencesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdatePreferencesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: UpdatePreferencesApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdatePreferencesApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Me, "api", any>>, R & {
    originalArgs?: UpdatePreferencesApiArg | undefined;
    reset: () => void;
}], useDeleteAccountMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: void) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>, R & {
    originalArgs?: void | undefined;
    reset: () => void;
}], useListOptometristsQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", OptometristPage, "api", any>>>(arg: void | typeof import("@reduxjs/toolkit/query").skipToken, options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", OptometristPage, "api", any>> & {
    skip?: boolean;
    refetchOnMountOrArgChange?: boolean | number;
} & {
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", OptometristPage, "api", any>>) => R) | undefined;
}) | undefined) => R & {
    refetch: () => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", OptometristPage, "api", any>>;
}, useLazyListOptometristsQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", OptometristPage, "api", any>>>(options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", OptometristPage, "api", any>> & Omit<{
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", OptometristPage, "api", any>>) => R) | undefined;
}, "skip">) | undefined) => [(arg: void, preferCacheValue?: boolean) => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", OptometristPage, "api", any>>, R & {
    reset: () => void;
}, {
    lastArg: void;
}], useCreateOptometristMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreateOptometristApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Optometrist, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreateOptometristApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Optometrist, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: CreateOptometristApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreateOptometristApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Optometrist, "api", any>>, R & {
    originalArgs?: CreateOptometristApiArg | undefined;
    reset: () => void;
}], useUpdateOptometristMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdateOptometristApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Optometrist, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdateOptometristApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Optometrist, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: UpdateOptometristApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdateOptometristApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Optometrist, "api", any>>, R & {
    originalArgs?: UpdateOptometristApiArg | undefined;
    reset: () => void;
}], useGetPracticeQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>>(arg: void | typeof import("@reduxjs/toolkit/query").skipToken, options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>> & {
    skip?: boolean;
    refetchOnMountOrArgChange?: boolean | number;
} & {
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>) => R) | undefined;
}) | undefined) => R & {
    refetch: () => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>;
}, useLazyGetPracticeQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>>(options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>> & Omit<{
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>) => R) | undefined;
}, "skip">) | undefined) => [(arg: void, preferCacheValue?: boolean) => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>, R & {
    reset: () => void;
}, {
    lastArg: void;
}], useUpdatePracticeMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdatePracticeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdatePracticeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: UpdatePracticeApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdatePracticeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>, R & {
    originalArgs?: UpdatePracticeApiArg | undefined;
    reset: () => void;
}], useDeletePracticeMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: void) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>, R & {
    originalArgs?: void | undefined;
    reset: () => void;
}], useCreatePracticeMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreatePracticeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreatePracticeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: CreatePracticeApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreatePracticeApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Practice, "api", any>>, R & {
    originalArgs?: CreatePracticeApiArg | undefined;
    reset: () => void;
}], useListServicesQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", ServicePage, "api", any>>>(arg: void | typeof import("@reduxjs/toolkit/query").skipToken, options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", ServicePage, "api", any>> & {
    skip?: boolean;
    refetchOnMountOrArgChange?: boolean | number;
} & {
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", ServicePage, "api", any>>) => R) | undefined;
}) | undefined) => R & {
    refetch: () => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", ServicePage, "api", any>>;
}, useLazyListServicesQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", ServicePage, "api", any>>>(options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", ServicePage, "api", any>> & Omit<{
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", ServicePage, "api", any>>) => R) | undefined;
}, "skip">) | undefined) => [(arg: void, preferCacheValue?: boolean) => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", ServicePage, "api", any>>, R & {
    reset: () => void;
}, {
    lastArg: void;
}], useCreateServiceMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreateServiceApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Service, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreateServiceApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Service, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: CreateServiceApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<CreateServiceApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Service, "api", any>>, R & {
    originalArgs?: CreateServiceApiArg | undefined;
    reset: () => void;
}], useUpdateServiceMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdateServiceApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Service, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdateServiceApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Service, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: UpdateServiceApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<UpdateServiceApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", Service, "api", any>>, R & {
    originalArgs?: UpdateServiceApiArg | undefined;
    reset: () => void;
}], useListStaffQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMemberPage, "api", any>>>(arg: void | typeof import("@reduxjs/toolkit/query").skipToken, options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMemberPage, "api", any>> & {
    skip?: boolean;
    refetchOnMountOrArgChange?: boolean | number;
} & {
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMemberPage, "api", any>>) => R) | undefined;
}) | undefined) => R & {
    refetch: () => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMemberPage, "api", any>>;
}, useLazyListStaffQuery: <R extends Record<string, any> = import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMemberPage, "api", any>>>(options?: (import("@reduxjs/toolkit/query").SubscriptionOptions<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMemberPage, "api", any>> & Omit<{
    skip?: boolean;
    selectFromResult?: ((state: import("@reduxjs/toolkit/query/react").UseQueryStateDefaultResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMemberPage, "api", any>>) => R) | undefined;
}, "skip">) | undefined) => [(arg: void, preferCacheValue?: boolean) => import("@reduxjs/toolkit/query").QueryActionCreatorResult<import("@reduxjs/toolkit/query").QueryDefinition<void, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMemberPage, "api", any>>, R & {
    reset: () => void;
}, {
    lastArg: void;
}], useRemoveStaffMemberMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<RemoveStaffMemberApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<RemoveStaffMemberApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: RemoveStaffMemberApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<RemoveStaffMemberApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", unknown, "api", any>>, R & {
    originalArgs?: RemoveStaffMemberApiArg | undefined;
    reset: () => void;
}], useTransferOwnershipMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<TransferOwnershipApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMember, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<TransferOwnershipApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMember, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: TransferOwnershipApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<TransferOwnershipApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMember, "api", any>>, R & {
    originalArgs?: TransferOwnershipApiArg | undefined;
    reset: () => void;
}], useChangeStaffRoleMutation: <R extends Record<string, any> = import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<ChangeStaffRoleApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMember, "api", any>>>(options?: {
    selectFromResult?: ((state: import("@reduxjs/toolkit/query").MutationResultSelectorResult<import("@reduxjs/toolkit/query").MutationDefinition<ChangeStaffRoleApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMember, "api", any>>) => R) | undefined;
    fixedCacheKey?: string;
} | undefined) => readonly [(arg: ChangeStaffRoleApiArg) => import("@reduxjs/toolkit/query").MutationActionCreatorResult<import("@reduxjs/toolkit/query").MutationDefinition<ChangeStaffRoleApiArg, (request: any, api: import("@reduxjs/toolkit/query").BaseQueryApi) => any, "auth" | "health" | "invites" | "me" | "optometrists" | "slots" | "staff" | "practice" | "appointments" | "services", StaffMember, "api", any>>, R & {
    originalArgs?: ChangeStaffRoleApiArg | undefined;
    reset: () => void;
}];
