import {MenuRow} from '../lists/MenuRow';
import {SwitchMark} from './SwitchMark';

/** A row that is a switch as a whole, so all of it can be tapped. */
export function ToggleRow({isOn, onChange, ...row}) {
  return (
    <MenuRow
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      role="switch"
      {...row}>
      <SwitchMark isOn={isOn} />
    </MenuRow>
  );
}
