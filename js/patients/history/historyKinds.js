export const HISTORY_KINDS = {
  allergy: {label: 'Allergy', icon: 'alert-outline', tone: 'error', example: 'Sulfa drugs (rash)'},
  condition: {label: 'Condition', icon: 'clipboard-pulse-outline', tone: 'info', example: 'Dry eye, both eyes'},
  medication: {label: 'Medication', icon: 'pill', tone: 'primary', example: 'Latanoprost, nightly'},
  surgery: {label: 'Surgery', icon: 'hospital-box-outline', tone: 'warning', example: 'Cataract, right eye'},
  family: {label: 'Family', icon: 'account-group-outline', tone: 'neutral', example: 'Glaucoma (mother)'},
};
