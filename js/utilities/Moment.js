// The default build carries every transition since the 1800s and is five times larger.
export {default as moment} from 'moment-timezone/builds/moment-timezone-with-data-1970-2030';
