import {Component} from 'react';

import {isBookSound} from '../../data/hymnal/soundness';
import {DamagedBookPage} from './DamagedBookPage';

/**
 * Home is drawn before the book's first validation ends, so a damaged book can
 * break a page first. Any other error is passed on: reinstalling erases notes,
 * and must not be advised for a fault that it would not mend.
 */
export class BookGuard extends Component {
  state = {isDamaged: false};

  static getDerivedStateFromError(error) {
    if (isBookSound()) {
      throw error;
    }
    return {isDamaged: true};
  }

  render() {
    return this.state.isDamaged ? <DamagedBookPage /> : this.props.children;
  }
}
