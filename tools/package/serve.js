#!/usr/bin/env node
// `npx hymnal-reader`. What this imports must be in package.json's `files`.
import {runCommand} from '../command.js';
import {PACKAGED_PREVIEW} from '../paths.cjs';
import {announcePreview, PORT_OPTION} from '../preview/server.js';

runCommand(PORT_OPTION, ({port}) => announcePreview(PACKAGED_PREVIEW, port));
