#!/usr/bin/env node
import './requireNode.js';

// Loaded after the check, since an old Node would fail to read it and never say why.
await import('./program.js');
